"""Keeps similar reports from different locations out of one story."""

import math
from collections.abc import Collection

from watchfloor.classification.geography import Geography, Location
from watchfloor.classification.geography.region_lookup import convert_to_vector
from watchfloor.enums import LocationPrecision

# Publishers place one event in a village, its district or the nearest city.
MAX_SAME_EVENT_DISTANCE_KM = 100
LOCAL_PRECISIONS = (LocationPrecision.SITE, LocationPrecision.CITY)


def has_location_conflict(item: Geography, story_items: Collection[Geography]) -> bool:
    """Return whether both sides name countries, or both name local places, and share none."""
    story_countries = {country for other in story_items for country in other.countries}
    if item.countries and story_countries and story_countries.isdisjoint(item.countries):
        return True
    distances_km = [
        _compute_distance_km(location, story_location)
        for location in _list_local_locations([item])
        for story_location in _list_local_locations(story_items)
    ]
    return min(distances_km, default=0) > MAX_SAME_EVENT_DISTANCE_KM


def _list_local_locations(geographies: Collection[Geography]) -> list[Location]:
    return [
        geography.location
        for geography in geographies
        if geography.location and geography.location.precision in LOCAL_PRECISIONS
    ]


def _compute_distance_km(first: Location, second: Location) -> float:
    return math.dist(
        convert_to_vector(latitude=first.latitude, longitude=first.longitude),
        convert_to_vector(latitude=second.latitude, longitude=second.longitude),
    )
