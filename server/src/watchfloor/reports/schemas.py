from datetime import datetime
from enum import StrEnum

from pydantic import Field, computed_field

from watchfloor.api.schemas import ApiSchema
from watchfloor.enums import Region
from watchfloor.news.schemas import NewsItem


class ReportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class SectionKind(StrEnum):
    SUMMARY = "summary"
    KEY_ACTORS = "key_actors"
    RISKS = "risks"
    OUTLOOK = "outlook"


class ReportRequest(ApiSchema):
    region: Region


class ReportSection(ApiSchema):
    kind: SectionKind
    points: list[str] = Field(description="Plain text in which [1] cites the first source.")

    def format_text(self) -> str:
        heading = self.kind.replace("_", " ").capitalize()
        return "\n- ".join([heading, *self.points])


class SituationReport(ApiSchema):
    id: str
    region: Region
    status: ReportStatus
    model: str
    created_at: datetime
    sections: list[ReportSection] = Field(description="Empty unless status is ready.")
    sources: list[NewsItem] = Field(description="The items as they were at createdAt.")

    @computed_field
    def source_ids(self) -> list[str]:
        return [source.id for source in self.sources]

    @computed_field(description="The sections as plain text.")
    def body(self) -> str:
        return "\n\n".join(section.format_text() for section in self.sections)
