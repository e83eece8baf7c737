from datetime import datetime
from typing import Annotated, Self

from pydantic import BaseModel, Field, StringConstraints, model_validator

from watchfloor.api.schemas import ApiSchema
from watchfloor.enums import LocationPrecision, Ownership, Region, Threat

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 300
MAX_QUERY_LENGTH = 200
MAX_WATCHLIST_ENTRIES = 50

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
SearchText = Annotated[str, StringConstraints(max_length=MAX_QUERY_LENGTH)]


class NewsQuery(BaseModel):
    """The filters of GET /news. country and keyword form the watchlist: any entry may match."""

    region: Region | None = None
    threat: list[Threat] = []
    q: SearchText = ""
    country: list[CountryCode] = []
    keyword: list[SearchText] = []
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,18}$")
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    @model_validator(mode="after")
    def check_watchlist_size(self) -> Self:
        entry_count = len(self.country) + len(self.keyword)
        if entry_count > MAX_WATCHLIST_ENTRIES:
            raise ValueError(
                f"country and keyword have {entry_count} entries; "
                f"the maximum is {MAX_WATCHLIST_ENTRIES}"
            )
        return self


class NewsLocation(ApiSchema):
    name: str
    latitude: float
    longitude: float
    precision: LocationPrecision
    country: str | None


class NewsItem(ApiSchema):
    id: str
    title: str
    summary: str
    url: str
    source: str = Field(description="The display name of the source.")
    publisher: str
    ownership: Ownership
    published_at: datetime
    region: Region | None
    threat: Threat
    keywords: list[str]
    countries: list[str] = Field(description="ISO 3166-1 alpha-2 codes.")
    location: NewsLocation | None
    story_id: str
    source_count: int = Field(description="The number of distinct publishers in the story.")


class NewsPage(ApiSchema):
    items: list[NewsItem]
    next_cursor: str | None


class Story(ApiSchema):
    id: str
    source_count: int
    items: list[NewsItem] = Field(description="Oldest first.")


class BreakingStories(ApiSchema):
    items: list[NewsItem] = Field(description="The most severe, then newest, item of each story.")
    critical_count: int = Field(description="The number of Critical stories in the last 24 hours.")
