"""Generates the sample items that are older than a day from seeded templates."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from random import Random
from typing import Any

from dev.sample_data.item import SampleItem
from dev.sample_data.templates import Vocabulary, build_slug, load_data_file, render_template
from watchfloor.enums import Threat
from watchfloor.tension.activity import ANOMALY_WINDOW_DAYS
from watchfloor.tension.days import CHART_DAYS
from watchfloor.tension.scoring import PAIR_WEIGHTS

HISTORY_DAYS = 100
MAX_TITLE_ATTEMPTS = 200

# Age in UTC days -> item count. Each of these days is an anomaly in the activity index.
ACTIVITY_SPIKES = {2: 12, 13: 10}


class ItemGenerator:
    """Renders templates into items whose titles are all distinct."""

    def __init__(self, seed: str) -> None:
        self.random = Random(seed)
        self._slugs: set[str] = set()

    def generate_item(
        self,
        *,
        templates: Sequence[dict[str, str]],
        vocabulary: Vocabulary,
        source_id: str,
        published_at: datetime,
    ) -> SampleItem:
        vocabulary = {**load_data_file("templates")["vocabulary"], **vocabulary}
        for _ in range(MAX_TITLE_ATTEMPTS):
            template = self.random.choice(templates)
            title = render_template(template["title"], vocabulary, self.random)
            slug = build_slug(title)
            if slug not in self._slugs:
                self._slugs.add(slug)
                return SampleItem(
                    source_id=self.random.choice([source_id, source_id, "wire", "radio"]),
                    slug=slug,
                    title=title,
                    summary=render_template(template["summary"], vocabulary, self.random),
                    published_at=published_at,
                )
        raise ValueError(f"no unused title after {MAX_TITLE_ATTEMPTS} attempts; last: {title!r}")


def build_history_items(now: datetime) -> list[SampleItem]:
    items = list(generate_activity_items(now))
    for profile in load_data_file("pairs")["profiles"]:
        items.extend(generate_pair_items(profile, now))
    return [item for item in items if now - item.published_at > timedelta(days=1)]


def generate_pair_items(profile: dict[str, Any], now: datetime) -> Iterator[SampleItem]:
    """Yield items whose points add up, in each week, to about that week's weekly_points."""
    generator = ItemGenerator(f"{profile['actor']}/{profile['target']}")
    random = generator.random
    templates = load_data_file("templates")[profile["kind"]]
    vocabulary = {
        "actor": [profile["actor"]],
        "target": [profile["target"]],
        "location": profile["locations"],
    }
    weekly_points = profile["weekly_points"]
    day_count = min(HISTORY_DAYS, 7 * len(weekly_points))
    point_balance = 0.0
    threat = Threat.MEDIUM
    for age_days in range(profile.get("min_age_days", 1), day_count):
        point_balance += weekly_points[age_days // 7] / 7
        while point_balance >= PAIR_WEIGHTS[threat] / 2:
            point_balance -= PAIR_WEIGHTS[threat]
            yield generator.generate_item(
                templates=templates[threat],
                vocabulary=vocabulary,
                source_id=profile["source_id"],
                published_at=now - timedelta(days=age_days, minutes=random.randint(1, 1439)),
            )
            threat = Threat(random.choice(list(templates)))


def generate_activity_items(now: datetime) -> Iterator[SampleItem]:
    """Yield items that name the Pentagon or a command, aligned to UTC days like the index."""
    generator = ItemGenerator("activity")
    random = generator.random
    start_of_today = now.replace(hour=0, minute=0, second=0, microsecond=0)
    for age_days in range(1, HISTORY_DAYS):
        # Older days affect no chart, so fewer items there shorten the seeding.
        max_item_count = 5 if age_days < CHART_DAYS + ANOMALY_WINDOW_DAYS else 2
        start_of_day = start_of_today - timedelta(days=age_days)
        for _ in range(ACTIVITY_SPIKES.get(age_days, random.randint(2, max_item_count))):
            yield generator.generate_item(
                templates=load_data_file("templates")["activity"],
                vocabulary={},
                source_id="defence",
                published_at=start_of_day + timedelta(minutes=random.randint(0, 1439)),
            )
