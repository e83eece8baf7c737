"""The invented publishers of the sample items."""

from dataclasses import dataclass

from watchfloor.enums import Ownership, Region


@dataclass(frozen=True)
class SampleSource:
    id: str
    name: str
    publisher: str
    ownership: Ownership = Ownership.INDEPENDENT
    region: Region | None = None


SAMPLE_SOURCES = (
    SampleSource("wire", "Sample Wire", "Sample Wire Service"),
    SampleSource("gulf", "Sample Gulf Desk", "Sample Gulf Media", region=Region.MIDDLE_EAST),
    SampleSource("europe", "Sample Europe Desk", "Sample Europe Press", region=Region.EUROPE),
    SampleSource("pacific", "Sample Pacific Desk", "Sample Pacific News", region=Region.ASIA),
    SampleSource("americas", "Sample Americas Desk", "Sample Americas", region=Region.AMERICAS),
    SampleSource("africa", "Sample Africa Desk", "Sample Africa Network", region=Region.AFRICA),
    SampleSource("maritime", "Sample Maritime", "Sample Maritime Publishing"),
    SampleSource("defence", "Sample Defence Review", "Sample Defence Group"),
    SampleSource("radio", "Sample Public Radio", "Sample Broadcasting", Ownership.PUBLIC),
    SampleSource("state", "Sample State Agency", "Sample State Media", Ownership.STATE),
)
