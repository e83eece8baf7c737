"""Military movements that the news of the last 7 days reports."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from watchfloor.classification.geography import classify_geography
from watchfloor.enums import LocationPrecision
from watchfloor.features.geojson import Point
from watchfloor.features.layers import Layer
from watchfloor.features.movement_detection import (
    SEARCH_PHRASE_GROUPS,
    detect_movement,
    extract_destination,
)
from watchfloor.features.schemas import MovementFeature, MovementList
from watchfloor.news.models import NewsItemRecord
from watchfloor.news.schemas import NewsItem, NewsLocation
from watchfloor.news.search import select_text_matches
from watchfloor.news.service import load_items
from watchfloor.news.sort_keys import compute_min_sort_key

MAX_MOVEMENT_AGE = timedelta(days=7)
MAX_MOVEMENT_COUNT = 100


def list_reported_movements(session: Session, *, now: datetime) -> MovementList:
    items = map(_relocate_to_destination, load_items(session, _find_sort_keys(session, now=now)))
    return MovementList(items=[movement for item in items if (movement := _build_movement(item))])


def _find_sort_keys(session: Session, *, now: datetime) -> list[int]:
    """Return the newest located report of each story, newest first."""
    matches = select_text_matches(session, words=[], phrase_groups=SEARCH_PHRASE_GROUPS)
    # Only a bound on the text index's own key limits its scan to the window.
    index_key = matches.selected_columns[0]
    statement = (
        matches.add_columns(NewsItemRecord.story_id, NewsItemRecord.title)
        .where(
            index_key >= compute_min_sort_key(now - MAX_MOVEMENT_AGE),
            NewsItemRecord.location.is_not(None),
        )
        .order_by(index_key.desc())
        .execution_options(yield_per=MAX_MOVEMENT_COUNT)
    )
    sort_keys_by_story: dict[str, int] = {}
    with session.execute(statement) as candidates:
        for sort_key, story_id, title in candidates:
            if story_id not in sort_keys_by_story and detect_movement(title):
                sort_keys_by_story[story_id] = sort_key
            if len(sort_keys_by_story) == MAX_MOVEMENT_COUNT:
                break
    return list(sort_keys_by_story.values())


def _relocate_to_destination(item: NewsItem) -> NewsItem:
    """In "Netherlands sends troops to Poland", a country-level location may be the sender's."""
    if item.location is None or item.location.precision is not LocationPrecision.COUNTRY:
        return item
    destination = classify_geography(title=extract_destination(item.title), summary="")
    if destination.location is None or destination.location.country == item.location.country:
        return item
    location = NewsLocation.model_validate(destination.location)
    return item.model_copy(update={"location": location, "region": destination.region})


def _build_movement(item: NewsItem) -> MovementFeature | None:
    kind = detect_movement(item.title)
    if kind is None or item.location is None or item.region is None:
        return None
    return MovementFeature(
        id=f"movement-story-{item.story_id}",
        layer=Layer.MOVEMENT,
        name=item.title,
        region=item.region,
        geometry=Point(type="Point", coordinates=(item.location.longitude, item.location.latitude)),
        description=item.summary,
        pro_only=True,
        updated_at=item.published_at,
        source=item.source,
        checked_at=None,
        kind=kind,
        news_id=item.id,
        occurred_at=item.published_at,
        precision=item.location.precision,
    )
