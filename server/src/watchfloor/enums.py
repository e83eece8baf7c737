"""Enumerations that several packages share."""

from enum import StrEnum


class Region(StrEnum):
    MIDDLE_EAST = "middle_east"
    EUROPE = "europe"
    ASIA = "asia"
    AMERICAS = "americas"
    AFRICA = "africa"


class Threat(StrEnum):
    CRITICAL = "critical"
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class Ownership(StrEnum):
    INDEPENDENT = "independent"
    PUBLIC = "public"
    STATE = "state"


class LocationPrecision(StrEnum):
    SITE = "site"
    CITY = "city"
    SEA = "sea"
    COUNTRY = "country"


THREAT_RANK = {Threat.LOW: 0, Threat.MEDIUM: 1, Threat.HIGH: 2, Threat.CRITICAL: 3}
BREAKING_THREATS = (Threat.CRITICAL, Threat.HIGH)
