"""Regions, countries and map locations. docs/geography.md describes the method."""

from watchfloor.classification.geography.classifier import Geography, classify_geography
from watchfloor.classification.geography.gazetteer import Location
from watchfloor.classification.geography.region_lookup import find_region

__all__ = ["Geography", "Location", "classify_geography", "find_region"]
