"""The threat level of a news item. docs/classification.md describes the method."""

from watchfloor.classification.threat.classifier import classify_threat

__all__ = ["classify_threat"]
