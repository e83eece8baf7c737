import pytest

from watchfloor.ingestion.dates import parse_date

DATES_AT_NINE_UTC = {
    "rfc_822": "Fri, 08 Jan 2027 09:00:00 GMT",
    "half_hour_offset": "Fri, 8 Jan 2027 14:30:00 +0530",
    "american_zone_name": "Fri, 08 Jan 2027 04:00:00 EST",
    "european_zone_name": "Fri, 08 Jan 2027 10:00:00 CET",
    "zone_written_z": "Fri, 08 Jan 2027 09:00:00 Z",
    "offset_after_gmt": "Fri, 08 Jan 2027 12:00:00 GMT+3",
    "no_zone": "2027-01-08 09:00:00",
    "iso_8601_with_fraction": "2027-01-08T04:00:00.250-05:00",
    "month_name_first": "January 8, 2027 9:00 AM",
    "two_digit_year": "Fri, 08 Jan 27 09:00:00 +0000",
    "drupal_default": "Friday, January 8, 2027 - 09:00",
}
UNUSABLE_DATES = {
    "empty": "",
    "words": "hier soir",
    "relative": "20 hours ago",
    "time_only": "09:00",
    "year_only": "2027",
    "day_and_month_interchangeable": "11/3/2026 9:27:00 AM",
    "ambiguous_zone_name": "Fri, 08 Jan 2027 09:00:00 IST",
    "epoch_placeholder": "Thu, 01 Jan 1970 00:00:00 +0000",
    "impossible_day": "2027-02-30T09:00:00Z",
    "impossible_offset": "Fri, 08 Jan 2027 09:00:00 +9900",
}


@pytest.mark.parametrize("text", DATES_AT_NINE_UTC.values(), ids=DATES_AT_NINE_UTC)
def test_date_is_converted_to_utc(text):
    assert parse_date(text).isoformat() == "2027-01-08T09:00:00+00:00"


@pytest.mark.parametrize("text", ["20/12/2026", "12/20/2026", "20.12.2026"])
def test_numeric_date_with_one_possible_reading_is_read(text):
    assert parse_date(text).isoformat() == "2026-12-20T00:00:00+00:00"


@pytest.mark.parametrize("text", UNUSABLE_DATES.values(), ids=UNUSABLE_DATES)
def test_unusable_date_is_not_guessed(text):
    assert parse_date(text) is None
