"""Groups news items about one event by incremental TF-IDF against story centroids."""

import math
from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import NamedTuple

from watchfloor.classification.geography import Geography, classify_geography
from watchfloor.classification.stories.locations import has_location_conflict
from watchfloor.classification.stories.terms import compute_term_frequencies

STORY_WINDOW = timedelta(hours=48)
# An item that arrives one window late can still join a story that began one window before it.
RETENTION = 2 * STORY_WINDOW
EVICTION_INTERVAL_ITEM_COUNT = 200
MIN_SIMILARITY = 0.25
# Smooths inverse document frequencies while the index holds few items.
PRIOR_ITEM_COUNT = 200


class _Item(NamedTuple):
    vector: dict[str, float]
    geography: Geography
    published_at: datetime


@dataclass(eq=False, slots=True)
class _Story:
    id: str
    first_published_at: datetime
    last_published_at: datetime
    terms_by_item_id: dict[str, tuple[str, ...]] = field(default_factory=dict)
    geographies: set[Geography] = field(default_factory=set)
    squared_norm: float = 0

    def accepts_item(self, item: _Item) -> bool:
        return (
            self.last_published_at - item.published_at <= STORY_WINDOW
            and item.published_at - self.first_published_at <= STORY_WINDOW
            and not has_location_conflict(item.geography, self.geographies)
        )


class StoryIndex:
    """An in-memory index of recent stories. Items may arrive in any order. Not thread-safe."""

    def __init__(self) -> None:
        self._stories: dict[str, _Story] = {}
        self._story_ids_by_item_id: dict[str, str] = {}
        # An inverted index. A centroid is the sum of the unit vectors of its items.
        self._centroid_weights: dict[str, dict[_Story, float]] = {}
        self._document_frequencies: Counter[str] = Counter()
        self._added_item_count = 0

    def __len__(self) -> int:
        return len(self._story_ids_by_item_id)

    def assign_story(
        self, *, item_id: str, title: str, summary: str, published_at: datetime
    ) -> str:
        """Index a new item and return its story id, which is item_id if it starts a story."""
        if item_id in self._story_ids_by_item_id:
            return self._story_ids_by_item_id[item_id]
        item = self._analyze_item(title, summary, published_at)
        story_id = self._find_story_id(item) or item_id
        self._add_item(item_id, story_id, item)
        return story_id

    def restore_item(
        self, *, item_id: str, story_id: str, title: str, summary: str, published_at: datetime
    ) -> None:
        """Index an item under the story_id that it already has. An indexed item_id is ignored."""
        if item_id not in self._story_ids_by_item_id:
            self._add_item(item_id, story_id, self._analyze_item(title, summary, published_at))

    def _analyze_item(self, title: str, summary: str, published_at: datetime) -> _Item:
        item_count = len(self) + PRIOR_ITEM_COUNT
        weights = {
            term: frequency * math.log(item_count / (self._document_frequencies[term] + 1))
            for term, frequency in compute_term_frequencies(title=title, summary=summary).items()
        }
        norm = math.hypot(*weights.values())
        vector = {term: weight / norm for term, weight in weights.items()}
        return _Item(vector, classify_geography(title=title, summary=summary), published_at)

    def _find_story_id(self, item: _Item) -> str | None:
        dot_products: dict[_Story, float] = defaultdict(float)
        for term, weight in item.vector.items():
            for story, centroid_weight in self._centroid_weights.get(term, {}).items():
                dot_products[story] += weight * centroid_weight
        best_story_id, best_similarity = None, MIN_SIMILARITY
        for story, dot_product in dot_products.items():
            similarity = dot_product / math.sqrt(story.squared_norm)
            if similarity > best_similarity and story.accepts_item(item):
                best_story_id, best_similarity = story.id, similarity
        return best_story_id

    def _add_item(self, item_id: str, story_id: str, item: _Item) -> None:
        vector, geography, published_at = item
        story = self._stories.setdefault(story_id, _Story(story_id, published_at, published_at))
        story.first_published_at = min(story.first_published_at, published_at)
        story.last_published_at = max(story.last_published_at, published_at)
        story.terms_by_item_id[item_id] = tuple(vector)
        story.geographies.add(geography)
        for term, weight in vector.items():
            weights = self._centroid_weights.setdefault(term, {})
            previous_weight = weights.get(story, 0)
            weights[story] = previous_weight + weight
            story.squared_norm += weights[story] ** 2 - previous_weight**2
        self._document_frequencies.update(vector.keys())
        self._story_ids_by_item_id[item_id] = story_id
        self._added_item_count += 1
        if self._added_item_count % EVICTION_INTERVAL_ITEM_COUNT == 0:
            self._evict_expired_stories()

    def _evict_expired_stories(self) -> None:
        stories = list(self._stories.values())
        newest_published_at = max(story.last_published_at for story in stories)
        for story in stories:
            if newest_published_at - story.first_published_at > RETENTION:
                self._remove_story(story)

    def _remove_story(self, story: _Story) -> None:
        del self._stories[story.id]
        for item_id, terms in story.terms_by_item_id.items():
            del self._story_ids_by_item_id[item_id]
            for term in terms:
                self._centroid_weights[term].pop(story, None)
                self._document_frequencies[term] -= 1
                if not self._document_frequencies[term]:
                    del self._document_frequencies[term], self._centroid_weights[term]
