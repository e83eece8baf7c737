"""The stand-in's four-section reply: fixed wording around the prompt's own headlines.

Taking the headlines, countries and numbers from the prompt keeps each citation on its subject.
"""

from collections import defaultdict
from collections.abc import Sequence
from typing import TypedDict

from watchfloor.classification.geography import classify_geography
from watchfloor.classification.geography.gazetteer import GAZETTEER_DIRECTORY
from watchfloor.classification.threat import classify_threat
from watchfloor.data_files import read_csv
from watchfloor.enums import THREAT_RANK

MAX_CITATION_COUNT = 3
ACTOR_ROLES = (
    "is at the centre of the reporting, and its next move will set the pace",
    "is directly affected and is weighing its response",
    "has a smaller part so far, but could be drawn in further",
)


class PromptItem(TypedDict):
    number: int
    title: str
    summary: str


def build_sample_reply(items: Sequence[PromptItem]) -> dict[str, list[str]]:
    ranked_items = sorted(items, key=_compute_threat_rank, reverse=True)
    lead_item = ranked_items[0]
    lead_countries = set(_find_countries(lead_item))
    other_items = [
        item for item in ranked_items[1:] if lead_countries.isdisjoint(_find_countries(item))
    ][:1]
    lead_citation = _format_citations([lead_item])
    main_citations = _format_citations([lead_item, *other_items])
    return {
        "summary": [
            f"The most serious development: {lead_item['title']} {lead_citation}.",
            *(f"Elsewhere: {item['title']} {_format_citations([item])}." for item in other_items),
        ],
        "key_actors": _describe_actors(items) or [f"No state has been named yet {lead_citation}."],
        "risks": [
            "A second incident before the facts of the first are established would leave little "
            f"room to step back {lead_citation}.",
            f"Early accounts are not independently confirmed and may be revised {main_citations}.",
        ],
        "outlook": [
            "Pressure is likely to stay at its present level through the week. A rapid easing is "
            f"unlikely unless the parties open direct talks {main_citations}."
        ],
    }


def _describe_actors(items: Sequence[PromptItem]) -> list[str]:
    names = {
        row["country"]: row["names"] for row in read_csv(GAZETTEER_DIRECTORY / "countries.csv")
    }
    items_by_country: dict[str, list[PromptItem]] = defaultdict(list)
    for item in items:
        for country in _find_countries(item):
            items_by_country[country].append(item)
    countries = sorted(items_by_country, key=lambda country: -len(items_by_country[country]))
    return [
        f"{names[country]} {role} {_format_citations(items_by_country[country])}."
        for country, role in zip(countries, ACTOR_ROLES, strict=False)
    ]


def _compute_threat_rank(item: PromptItem) -> int:
    return THREAT_RANK[classify_threat(title=item["title"], summary=item["summary"]).threat]


def _find_countries(item: PromptItem) -> tuple[str, ...]:
    return classify_geography(title=item["title"], summary=item["summary"]).countries


def _format_citations(items: Sequence[PromptItem]) -> str:
    return "".join(f"[{item['number']}]" for item in items[:MAX_CITATION_COUNT])
