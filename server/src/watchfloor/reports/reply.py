"""Validates the model's reply: four sections in which every point cites known sources."""

import re
from typing import Annotated

from pydantic import Field, TypeAdapter, ValidationError

from watchfloor.reports.chat_client import GenerationError
from watchfloor.reports.schemas import ReportSection, SectionKind

CITATION_PATTERN = re.compile(r"\[([0-9]+)\]")
CITATION_LIST_PATTERN = re.compile(r"\[[0-9]+(?:, ?[0-9]+)+\]")

_REPLY_ADAPTER = TypeAdapter(dict[SectionKind, Annotated[list[str], Field(min_length=1)]])


def parse_reply(content: str, *, source_count: int) -> list[ReportSection]:
    """Return the four sections of content in their fixed order, or raise GenerationError."""
    try:
        points_by_kind = _REPLY_ADAPTER.validate_json(content)
    except ValidationError as error:
        raise GenerationError(f"reply is invalid: {error.errors()[0]['msg']}") from error
    sections = []
    for kind in SectionKind:
        if kind not in points_by_kind:
            raise GenerationError(f"reply has no {kind} section")
        points = [_normalize_point(point) for point in points_by_kind[kind]]
        for point in points:
            _check_point(point, source_count=source_count)
        sections.append(ReportSection(kind=kind, points=points))
    return sections


def _normalize_point(point: str) -> str:
    """Collapse whitespace and rewrite [1, 2] as [1][2]."""
    line = " ".join(point.split())
    return CITATION_LIST_PATTERN.sub(lambda match: re.sub(", ?", "][", match[0]), line)


def _check_point(point: str, *, source_count: int) -> None:
    cited_numbers = set(CITATION_PATTERN.findall(point))
    if not cited_numbers:
        raise GenerationError("reply has a point that cites no source")
    if not any(character.isalpha() for character in point):
        raise GenerationError("reply has a point with no text")
    if unknown_numbers := cited_numbers - {str(index + 1) for index in range(source_count)}:
        raise GenerationError(
            f"reply cites source {min(unknown_numbers)}; source_count is {source_count}"
        )
