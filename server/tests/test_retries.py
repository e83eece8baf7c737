from datetime import timedelta

import pytest

from tests.support.fakes import NOW
from watchfloor.retries import parse_retry_after


@pytest.mark.parametrize(
    "value",
    [
        "3600",
        "Sat, 09 Jan 2027 13:00:00 GMT",
        "Saturday, 09-Jan-27 13:00:00 GMT",
        "Sat Jan  9 13:00:00 2027",
    ],
)
def test_retry_after_is_read_in_every_http_format(value):
    assert parse_retry_after({"Retry-After": value}, now=NOW) == timedelta(hours=1)


@pytest.mark.parametrize("value", ["999999", "Sun, 09 Jan 2028 13:00:00 GMT"])
def test_retry_after_is_capped_at_24_hours(value):
    assert parse_retry_after({"Retry-After": value}, now=NOW) == timedelta(hours=24)


@pytest.mark.parametrize("value", ["", "soon", "-5", "Sat, 39 Jan 2027 13:00:00 GMT"])
def test_invalid_retry_after_is_ignored(value):
    assert parse_retry_after({"Retry-After": value}, now=NOW) is None
