import asyncio
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from structlog.testing import capture_logs

from tests.support.fakes import NOW
from watchfloor.alerts import outbox
from watchfloor.alerts.dispatcher import drain_outbox
from watchfloor.alerts.models import AlertRecord, DeliveryRecord, PreferencesRecord
from watchfloor.alerts.push import SendOutcome, SendResult
from watchfloor.alerts.schemas import PushProvider
from watchfloor.alerts.tasks import prune_alerts, send_pushes

RETRYABLE_ERROR = SendResult(SendOutcome.RETRYABLE_ERROR, "ServiceUnavailable")

# Prints the collapse id of its first push, and sends itself SIGKILL before recording the result.
CRASHING_WORKER = """
import signal, sys
from dataclasses import replace
from tests.support.fakes import FakeClock
from watchfloor.alerts.tasks import send_pushes
from watchfloor.context import Context
from watchfloor.dependencies import create_dependencies
from watchfloor.settings import Settings

class CrashingSender:
    async def send_push(self, _http_client, *, message, **_options):
        print(message.news_id, flush=True)
        signal.raise_signal(signal.SIGKILL)

settings = Settings(database_url=sys.argv[1])
fakes = {"clock": FakeClock(), "push_senders": {"apns": CrashingSender()}}
send_pushes(Context(settings, replace(create_dependencies(settings), **fakes)))
"""


def test_priority_push_is_sent_before_earlier_queued_pushes(
    register_install, grant_pro, queue_item, push_item, sender
):
    register_install("aa")
    queue_item()
    grant_pro(register_install("bb", provider="fcm", priority=True)["X-Install-Id"])
    push_item()
    assert sender.tokens == ["bb", "aa", "aa"]


def test_priority_requires_preference_and_active_subscription(
    register_install, grant_pro, queue_item, list_values, clock
):
    register_install("aa", priority=True)
    grant_pro(register_install("bb", priority=False)["X-Install-Id"])
    expired_install_id = register_install("cc", priority=True)["X-Install-Id"]
    grant_pro(expired_install_id, expires_at=NOW + timedelta(hours=1))
    clock.advance_time(hours=2)
    queue_item()
    assert list_values(DeliveryRecord.is_priority) == [False, False, False]


def test_concurrent_workers_send_each_push_once(
    register_install, queue_item, context, sender, monkeypatch
):
    monkeypatch.setattr(outbox, "BATCH_SIZE", 2)
    tokens = [f"{index:02}" for index in range(12)]
    for token in tokens:
        register_install(token)
    queue_item()
    with ThreadPoolExecutor() as executor:
        list(executor.map(asyncio.run, [drain_outbox(context) for _ in range(3)]))
    assert sorted(sender.tokens) == tokens


def test_push_is_resent_with_same_collapse_id_after_sigkill(
    register_install, queue_item, send_pushes_after, sender, database_url, pytestconfig
):
    register_install()
    queue_item()
    worker = subprocess.run(
        [sys.executable, "-c", CRASHING_WORKER, database_url],
        cwd=pytestconfig.rootpath,
        stdout=subprocess.PIPE,
    )
    assert (worker.returncode, worker.stdout) == (-signal.SIGKILL, b"item-1\n")

    send_pushes_after(seconds=59)
    assert sender.messages == []
    send_pushes_after(seconds=1)
    assert [message.news_id for message in sender.messages] == ["item-1"]


def test_result_of_expired_lease_does_not_shorten_next_lease(
    register_install, queue_item, database, list_values
):
    register_install()
    queue_item()
    expiry = NOW + timedelta(minutes=1)
    with database.begin_write() as session:
        [expired_push] = outbox.lease_pushes(session, providers=set(PushProvider), now=NOW)
        outbox.lease_pushes(session, providers=set(PushProvider), now=expiry)
        outbox.record_attempts(session, [(expired_push, RETRYABLE_ERROR)], now=expiry)
    assert list_values(DeliveryRecord.next_attempt_at) == [NOW + timedelta(minutes=2)]


def test_retry_delay_doubles(register_install, push_item, send_pushes_after, sender):
    register_install()
    sender.results_by_token["aa"] = RETRYABLE_ERROR
    push_item()
    attempt_counts = []
    for seconds in [4, 2, 9, 3]:
        send_pushes_after(seconds=seconds)
        attempt_counts.append(len(sender.tokens))
    assert attempt_counts == [1, 2, 2, 3]


def test_retries_stop_when_item_is_two_hours_old(
    register_install, push_item, send_pushes_after, sender, list_values
):
    register_install()
    sender.results_by_token["aa"] = RETRYABLE_ERROR
    push_item()
    send_pushes_after(minutes=121)
    assert (sender.tokens, list_values(DeliveryRecord.status)) == (["aa"], ["discarded"])


def test_unavailable_provider_is_skipped_for_rest_of_run(
    register_install, push_item, sender, monkeypatch
):
    monkeypatch.setattr(outbox, "BATCH_SIZE", 1)
    for index in range(3):
        register_install(f"a{index}", provider="apns")
        register_install(f"f{index}", provider="fcm")
        sender.results_by_token[f"a{index}"] = RETRYABLE_ERROR
    push_item()
    assert sorted(token[0] for token in sender.tokens) == ["a", "f", "f", "f"]


def test_queued_push_is_discarded_when_alerts_are_disabled(
    register_install, queue_item, context, sender
):
    register_install()
    queue_item()
    register_install(enabled=False)
    send_pushes(context)
    assert sender.tokens == []


def test_moved_token_stops_serving_previous_install(
    register_install, queue_item, push_item, sender, install_id
):
    register_install("aa", regions=["europe"])
    queue_item()
    register_install("aa", install_id=install_id, regions=["asia"])
    push_item(region="europe")
    push_item(region="asia")
    assert [message.title for message in sender.messages] == ["Critical · Asia"]


def test_refreshed_token_receives_queued_push(
    register_install, queue_item, context, sender, install_id
):
    register_install("aa", install_id=install_id)
    queue_item()
    register_install("bb", install_id=install_id)
    send_pushes(context)
    assert sender.tokens == ["bb"]


def test_outbox_rows_are_deleted_after_seven_days(
    register_install, push_item, context, clock, list_values
):
    register_install()
    for _ in range(3):
        push_item()
        clock.advance_time(days=4)
    prune_alerts(context)
    expected_times = [NOW + timedelta(days=8)]
    assert list_values(AlertRecord.queued_at) == expected_times
    assert list_values(DeliveryRecord.sent_at) == expected_times


def test_preferences_without_token_are_deleted_after_seven_days(
    register_install, context, clock, list_values, install_id
):
    register_install("aa")
    register_install("aa", install_id=install_id)
    clock.advance_time(days=8)
    prune_alerts(context)
    assert list_values(PreferencesRecord.install_id) == [install_id]


def test_logs_hold_no_token_or_install_id(register_install, push_item, sender, install_id):
    async def raise_error(_http_client, *, token, **_options):
        raise OSError(f"cannot reach /3/device/{token}")

    sender.send_push = raise_error
    with capture_logs() as logs:
        register_install("abcdef012345", install_id=install_id)
        push_item()
    assert [log["event"] for log in logs] == ["alert_queued", "pushes_failed"]
    assert "abcdef012345" not in str(logs)
    assert install_id not in str(logs)
