from datetime import datetime
from typing import TypedDict

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, Integer
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from watchfloor.database import Base
from watchfloor.enums import Region, Threat
from watchfloor.sources.models import SourceRecord

# SQLite makes a primary key the rowid only if its type is spelled INTEGER, which has 64 bits.
SortKey = BigInteger().with_variant(Integer, "sqlite")


class StoredLocation(TypedDict):
    name: str
    latitude: float
    longitude: float
    precision: str
    country: str | None


class NewsCountryRecord(Base):
    """The index of NewsItemRecord.countries. Each country's rows are in publication order."""

    __tablename__ = "news_countries"
    __table_args__ = ({"sqlite_with_rowid": False},)

    country: Mapped[str] = mapped_column(primary_key=True)
    sort_key: Mapped[int] = mapped_column(
        SortKey, ForeignKey("news_items.sort_key", ondelete="CASCADE"), primary_key=True, index=True
    )


class NewsItemRecord(Base):
    __tablename__ = "news_items"
    __table_args__ = (
        Index(None, "region", "sort_key"),
        Index(None, "threat", "sort_key"),
        Index(None, "region", "threat", "sort_key"),
        Index(None, "story_id", "source_id"),
    )

    # Ascends with published_at, which has no index: order and filter by this (see sort_keys.py).
    sort_key: Mapped[int] = mapped_column(SortKey, primary_key=True, autoincrement=False)
    id: Mapped[str] = mapped_column(unique=True)
    source_id: Mapped[str] = mapped_column(ForeignKey("sources.id"))
    story_id: Mapped[str]
    published_at: Mapped[datetime]
    first_seen_at: Mapped[datetime]
    # Ascends in commit order, so a reader can resume after the last value that it saw.
    ingestion_number: Mapped[int] = mapped_column(BigInteger, unique=True)
    region: Mapped[Region | None]
    threat: Mapped[Threat]
    keywords: Mapped[list[str]] = mapped_column(JSON)
    countries: Mapped[list[str]] = mapped_column(JSON)
    location: Mapped[StoredLocation | None] = mapped_column(JSON(none_as_null=True))
    url: Mapped[str]
    title: Mapped[str]
    summary: Mapped[str]
    # The normalised words of title and summary, which the full-text index covers.
    search_text: Mapped[str] = mapped_column(deferred=True)

    source: Mapped[SourceRecord] = relationship(lazy="selectin")
    country_records: Mapped[list[NewsCountryRecord]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @validates("countries")
    def _index_countries(self, _key: str, countries: list[str]) -> list[str]:
        self.country_records = [NewsCountryRecord(country=country) for country in countries]
        return countries
