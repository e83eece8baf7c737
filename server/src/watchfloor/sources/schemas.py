from datetime import datetime
from enum import StrEnum

from watchfloor.api.schemas import ApiSchema
from watchfloor.enums import Ownership, Region


class SourceStatus(StrEnum):
    PENDING = "pending"
    HEALTHY = "healthy"
    FAILING = "failing"
    GONE = "gone"


class Source(ApiSchema):
    id: str
    name: str
    publisher: str
    ownership: Ownership
    region: Region | None
    status: SourceStatus
    last_success_at: datetime | None


class SourceList(ApiSchema):
    items: list[Source]
