import logging
from datetime import timedelta

import pytest
import structlog

from tests.billing.fake_google_play import PURCHASE_TOKEN
from watchfloor.billing.tasks import recheck_play_subscriptions
from watchfloor.logs import configure_logging


def submit_token(install, token=PURCHASE_TOKEN):
    return install.submit_receipt(token, store="google_play")


@pytest.fixture
def subscriber(install, google_play, task_queue, context):
    google_play.set_subscription()
    submit_token(install).raise_for_status()
    task_queue.run_tasks(context)
    return install


@pytest.fixture
def run_recheck_after(clock, context):
    def run_recheck_after(**duration):
        clock.advance_time(**duration)
        recheck_play_subscriptions(context)

    return run_recheck_after


@pytest.mark.parametrize(
    ("state", "expected_pro"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("PENDING", False),
        ("PENDING_PURCHASE_CANCELED", False),
        ("ON_HOLD", False),
        ("PAUSED", False),
        ("EXPIRED", False),
        ("ADDED_LATER", False),
    ],
)
def test_state_decides_access(install, google_play, state, expected_pro):
    google_play.set_subscription(state=state)
    assert submit_token(install).json()["pro"] is expected_pro


def test_cancelled_subscription_past_its_expiry_grants_nothing(install, google_play):
    google_play.set_subscription(state="CANCELED", expires_in=timedelta(seconds=-1))
    assert submit_token(install).json()["pro"] is False


def test_unknown_token_is_rejected(install):
    assert submit_token(install).json()["code"] == "invalid_receipt"


def test_other_product_is_rejected(install, google_play):
    google_play.set_subscription(lineItems=[{"productId": "com.example.other"}])
    assert submit_token(install).json()["code"] == "invalid_receipt"


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a#b", "a\n", "a" * 2049])
def test_malformed_token_is_rejected(install, token):
    assert submit_token(install, token).json()["message"] == "purchase_token is malformed"


@pytest.mark.parametrize("status_code", [200, 401, 403, 429, 500])
def test_google_failure_is_retryable(install, google_play, status_code):
    google_play.error_status_by_method["GET"] = status_code
    response = submit_token(install)
    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_purchase_is_acknowledged_once(subscriber, google_play, run_recheck_after):
    run_recheck_after(hours=6)
    assert google_play.acknowledged_tokens == [PURCHASE_TOKEN]


def test_pending_purchase_is_not_acknowledged(install, google_play, run_recheck_after):
    google_play.set_subscription(state="PENDING")
    submit_token(install)
    run_recheck_after(hours=6)
    assert google_play.acknowledged_tokens == []


def test_failed_acknowledgement_is_retried(install, google_play, run_recheck_after):
    google_play.set_subscription()
    submit_token(install)
    google_play.error_status_by_method["POST"] = 503
    run_recheck_after(minutes=1)
    google_play.error_status_by_method.clear()
    run_recheck_after(minutes=2)
    assert google_play.acknowledged_tokens == [PURCHASE_TOKEN]


def test_access_continues_until_the_renewal_is_read(subscriber, clock):
    clock.advance_time(days=30, minutes=1)
    assert subscriber.is_pro() is True


def test_recheck_reads_a_renewal(subscriber, google_play, run_recheck_after):
    google_play.set_subscription(expires_in=timedelta(days=60))
    run_recheck_after(days=30)
    assert subscriber.get_entitlement()["expiresAt"] == "2027-03-10T12:10:00Z"


def test_recheck_reads_a_refund(subscriber, google_play, run_recheck_after):
    google_play.set_subscription(state="EXPIRED")
    run_recheck_after(hours=6)
    assert subscriber.is_pro() is False


@pytest.mark.parametrize("status_code", [404, 503])
def test_failed_recheck_keeps_the_paid_period(
    subscriber, google_play, run_recheck_after, status_code
):
    google_play.error_status_by_method["GET"] = status_code
    run_recheck_after(hours=6)
    assert subscriber.is_pro() is True


def test_replaced_token_grants_nothing(installs, google_play):
    google_play.set_subscription()
    google_play.set_subscription("new-token", linkedPurchaseToken=PURCHASE_TOKEN)
    submit_token(installs[0], "new-token")
    assert submit_token(installs[1]).json()["pro"] is False


@pytest.mark.parametrize(
    ("state", "expected_expiry"),
    [("ACTIVE", "2027-03-10T12:10:00Z"), ("PENDING", "2027-02-08T12:10:00Z")],
)
def test_installs_move_to_a_replacement_once_it_is_paid(
    subscriber, installs, google_play, state, expected_expiry
):
    google_play.set_subscription(
        "new-token", state=state, expires_in=timedelta(days=60), linkedPurchaseToken=PURCHASE_TOKEN
    )
    submit_token(installs[1], "new-token")
    assert subscriber.get_entitlement()["expiresAt"] == expected_expiry


def test_logs_hold_no_token_or_install_id(
    subscriber, google_play, run_recheck_after, capsys, monkeypatch, request
):
    monkeypatch.setattr(logging.root, "handlers", [])
    request.addfinalizer(structlog.reset_defaults)
    configure_logging(level=logging.DEBUG)
    google_play.error_status_by_method["GET"] = 500
    submit_token(subscriber)
    run_recheck_after(hours=6)

    log = capsys.readouterr().err
    secrets = [PURCHASE_TOKEN, "access-1", subscriber.headers["X-Install-Id"]]
    assert log.count("Google Play returned status 500") == 2
    assert [secret for secret in secrets if secret in log] == []
