from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
import pytest

from watchfloor.reports.tasks import generate_reports


@pytest.fixture
def request_reports(request_report):
    def request_reports(request_count):
        """Return the number of responses with each status code."""
        with ThreadPoolExecutor(10) as executor:
            futures = [executor.submit(request_report) for _ in range(request_count)]
        return Counter(future.result().status_code for future in futures)

    return request_reports


def test_concurrent_requests_get_exactly_20_reports(request_reports):
    assert request_reports(40) == {202: 20, 429: 20}


def test_refusal_names_the_limit_and_its_reset(request_reports, request_report):
    request_reports(20)

    response = request_report()

    assert response.headers["Retry-After"] == "43200"
    assert response.json() == {
        "code": "report_limit_reached",
        "message": "the limit for one UTC day is 20 reports per install",
    }


@pytest.mark.parametrize(("seconds", "expected_status"), [(43_199, 429), (43_200, 202)])
def test_limit_resets_at_midnight_utc(
    request_reports, request_report, context, clock, seconds, expected_status
):
    request_reports(20)
    generate_reports(context)

    clock.advance_time(seconds=seconds)

    assert request_report().status_code == expected_status


def test_failed_report_does_not_count(request_reports, model, context):
    request_reports(20)
    model.queued_results = [httpx.Response(500)]

    generate_reports(context)

    assert request_reports(3) == {202: 1, 429: 2}


def test_each_install_has_its_own_limit(request_reports, request_report, grant_pro, install_id):
    other_install_id = str(uuid4())
    grant_pro(other_install_id, store_id=install_id)
    request_reports(20)

    assert request_report(install_id=other_install_id).status_code == 202


def test_subscription_gets_100_attempts_over_its_installs_including_failures(
    request_reports, request_report, grant_pro, install_id, clock
):
    other_install_id = str(uuid4())
    grant_pro(other_install_id, store_id=install_id)
    for request_count in (20, 20, 20, 20, 19):
        request_reports(request_count)
        clock.advance_time(minutes=5)

    responses = [request_report(install_id=other_install_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [202, 429]
