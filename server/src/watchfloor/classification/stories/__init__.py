"""Clusters the news items about one event. docs/classification.md describes the method."""

from watchfloor.classification.stories.index import RETENTION, StoryIndex

__all__ = ["RETENTION", "StoryIndex"]
