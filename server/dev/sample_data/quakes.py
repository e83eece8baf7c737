"""A week of invented seismic events along real seismic belts, in the USGS GeoJSON format."""

from datetime import datetime, timedelta
from math import cos, radians, sin
from random import Random
from typing import Any

from dev.sample_data.templates import load_data_file
from watchfloor.features.geometry import KM_PER_DEGREE

COMPASS_POINTS = ("N", "NE", "E", "SE", "S", "SW", "W", "NW")
MAX_AGE_MINUTES = 6 * 24 * 60
MAX_MAGNITUDE = 6.8


def build_sample_quakes(now: datetime) -> dict[str, Any]:
    random = Random("quakes")
    zones = [zone for zone in load_data_file("quakes")["zones"] for _ in range(zone["count"])]
    features = [build_event(index, zone, now, random) for index, zone in enumerate(zones)]
    features.sort(key=lambda feature: feature["properties"]["time"], reverse=True)
    return {
        "type": "FeatureCollection",
        "metadata": {
            "generated": int(now.timestamp() * 1000),
            "title": "Sample magnitude 2.5+ events, past week",
            "status": 200,
            "count": len(features),
        },
        "features": features,
    }


def build_event(index: int, zone: dict[str, Any], now: datetime, random: Random) -> dict[str, Any]:
    compass_index = random.randrange(len(COMPASS_POINTS))
    bearing = radians(45 * compass_index + random.uniform(-20, 20))
    distance_km = random.randint(8, zone.get("radius_km", 140))
    distance_degrees = distance_km / KM_PER_DEGREE
    longitude, latitude = zone["coordinates"]
    longitude += distance_degrees * sin(bearing) / cos(radians(latitude))
    latitude += distance_degrees * cos(bearing)
    depth_km = random.uniform(0.15, 1) * zone["max_depth_km"]
    # Magnitudes are exponentially distributed (the Gutenberg–Richter law).
    magnitude = round(min(MAX_MAGNITUDE, zone["min_magnitude"] + random.expovariate(1.7)), 1)
    location = f"{distance_km} km {COMPASS_POINTS[compass_index]} of {zone['name']}"
    occurred_at = now - timedelta(minutes=random.randint(20, MAX_AGE_MINUTES))
    timestamp_ms = int(occurred_at.timestamp() * 1000)
    return {
        "type": "Feature",
        "id": f"sample{index:04d}",
        "properties": {
            "mag": magnitude,
            "place": location,
            "time": timestamp_ms,
            "updated": timestamp_ms,
            "status": "reviewed",
            "tsunami": 0,
            "type": zone.get("event_type", "earthquake"),
            "title": f"M {magnitude} - {location}",
        },
        "geometry": {
            "type": "Point",
            "coordinates": [round(longitude, 3), round(latitude, 3), round(depth_km, 1)],
        },
    }
