import asyncio
import json
import threading
from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait

import httpx
import pytest

from tests.reports.fake_model import REPLY, build_completion, build_response
from watchfloor.reports.tasks import generate_reports, prune_reports


@pytest.fixture
def crash_worker(model, context):
    def crash_worker():
        model.queued_results = [MemoryError()]
        with pytest.raises(MemoryError):
            generate_reports(context)

    return crash_worker


@pytest.mark.parametrize(
    "result",
    [
        pytest.param(httpx.Response(429, json={"error": {"message": "Slow down"}}), id="429"),
        pytest.param(httpx.Response(500), id="500"),
        pytest.param(httpx.ConnectError("refused"), id="connection refused"),
        pytest.param(build_response(b"<html>\xff"), id="not JSON"),
        pytest.param(build_response(b'{"choices": []}'), id="no choice"),
        pytest.param(build_completion(None), id="null content"),
        pytest.param(build_completion("I cannot help with that."), id="prose content"),
        pytest.param(build_completion(json.dumps(REPLY), finish_reason="length"), id="truncated"),
    ],
)
def test_unusable_response_fails_the_report(get_report, model, context, result):
    model.queued_results = [result]

    generate_reports(context)

    assert get_report()["status"] == "failed"


@pytest.mark.parametrize("setting_overrides", [{"report_model_timeout_seconds": 0.01}])
def test_timeout_fails_the_report(get_report, model, context):
    model.queued_results = [asyncio.Event().wait]

    generate_reports(context)

    assert get_report()["status"] == "failed"


@pytest.mark.parametrize(("seconds", "expected_status"), [(69, "pending"), (70, "ready")])
def test_report_of_a_crashed_worker_restarts_when_its_lease_expires(
    get_report, crash_worker, context, clock, seconds, expected_status
):
    crash_worker()
    clock.advance_time(seconds=seconds)

    generate_reports(context)

    assert get_report()["status"] == expected_status


def test_report_fails_after_five_minutes_without_any_worker(get_report, clock):
    clock.advance_time(minutes=5)

    assert get_report()["status"] == "failed"


def test_overdue_report_is_not_sent_to_the_model(request_report, model, context, clock):
    request_report()
    clock.advance_time(minutes=5)

    generate_reports(context)

    assert model.requests == []


def test_late_reply_does_not_change_a_failed_report(get_report, model, context, clock):
    def reply_after_deadline():
        clock.advance_time(minutes=5)
        get_report()
        return build_completion(json.dumps(REPLY))

    model.queued_results = [reply_after_deadline]

    generate_reports(context)

    assert get_report()["status"] == "failed"


def test_concurrent_tasks_generate_each_report_once(request_report, model, context):
    for _ in range(12):
        request_report()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(generate_reports, [context] * 4))

    assert len(model.requests) == 12


def test_blocked_model_occupies_at_most_eight_threads(request_report, model, context):
    release_event = threading.Event()
    for _ in range(9):
        request_report()
        model.queued_results.append(lambda: release_event.wait() and httpx.Response(500))

    with ThreadPoolExecutor(9) as executor:
        futures = [executor.submit(generate_reports, context) for _ in range(9)]
        blocked_futures = wait(futures, timeout=60, return_when=FIRST_COMPLETED).not_done
        release_event.set()

    assert len(blocked_futures) == 8


@pytest.mark.parametrize(("days", "expected_code"), [(30, None), (31, "not_found")])
def test_report_is_kept_for_30_days(get_report, context, clock, days, expected_code):
    clock.advance_time(days=days)

    prune_reports(context)

    assert get_report().get("code") == expected_code
