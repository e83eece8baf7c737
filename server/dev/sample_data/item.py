from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class SampleItem:
    source_id: str
    slug: str
    title: str
    summary: str
    published_at: datetime
