from datetime import date

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.database import Base
from watchfloor.enums import Threat
from watchfloor.news.models import SortKey

ACTIVITY_SUBJECT_ID = "activity"
OVERVIEW_ID = 1


class MentionRecord(Base):
    """A news item that counts toward a subject, so that scoring never scans the news table."""

    __tablename__ = "tension_mentions"
    __table_args__ = (Index(None, "subject_id", "day", "threat"), {"sqlite_with_rowid": False})

    # A pair id, or ACTIVITY_SUBJECT_ID.
    subject_id: Mapped[str] = mapped_column(primary_key=True)
    sort_key: Mapped[int] = mapped_column(
        SortKey, ForeignKey("news_items.sort_key", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The UTC day of publication.
    day: Mapped[date]
    threat: Mapped[Threat]


class IngestionDayRecord(Base):
    """A UTC day on which a feed was ingested. Any other day is a gap."""

    __tablename__ = "tension_ingestion_days"

    day: Mapped[date] = mapped_column(primary_key=True)


class OverviewRecord(Base):
    """The latest TensionOverview. The table has one row, whose id is OVERVIEW_ID."""

    __tablename__ = "tension_overview"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    body_json: Mapped[str] = mapped_column(Text)
