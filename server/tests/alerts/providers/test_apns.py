import httpx
import jwt
import pytest
from structlog.testing import capture_logs

from tests.alerts.fake_provider import DISCONNECT, NO_RESPONSE
from tests.support.fakes import NOW
from tests.support.keys import write_private_key
from watchfloor.alerts import dispatcher, outbox
from watchfloor.alerts.models import CredentialRejectionRecord, DeliveryRecord, PushTokenRecord
from watchfloor.settings import Settings


@pytest.fixture
def private_key(tmp_path):
    return write_private_key(tmp_path / "apns.p8")


@pytest.fixture
def settings(settings, fake_provider, private_key, tmp_path):
    return settings.model_copy(
        update={
            "apns_key_path": tmp_path / "apns.p8",
            "apns_key_id": "KEY1",
            "apns_team_id": "TEAM1",
            "apns_url": fake_provider.url,
            "apns_sandbox_url": f"{fake_provider.url}/sandbox",
        }
    )


def build_error(status_code, reason, **fields):
    return httpx.Response(status_code, json={"reason": reason, **fields})


def list_headers(fake_provider, name):
    return [request.headers[name] for request in fake_provider.requests]


def test_request_follows_apns_contract(register_install, push_item, fake_provider):
    register_install("0a1b")
    push_item(title="Strike on Łódź")
    [request] = fake_provider.requests
    expected_headers = {
        ":method": "POST",
        ":path": "/3/device/0a1b",
        "apns-topic": "app.watchfloor",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": "1799503200",
        "apns-collapse-id": "item-1",
    }
    assert {name: request.headers[name] for name in expected_headers} == expected_headers
    assert request.payload == {
        "aps": {
            "alert": {"title": "Critical · Europe", "body": "Strike on Łódź"},
            "sound": "default",
        },
        "body": {"newsId": "item-1", "threat": "critical"},
    }


def test_jwt_is_signed_with_team_key(register_install, push_item, fake_provider, private_key):
    register_install()
    push_item()
    scheme, token = list_headers(fake_provider, "authorization")[0].split()
    public_key = jwt.Key.load(private_key.public_key(), "ES256")
    claims = jwt.decode(token, public_key, algorithms=["ES256"], options={"verify_iat": False})
    assert (scheme, jwt.get_unverified_header(token)["kid"]) == ("bearer", "KEY1")
    assert claims == {"iss": "TEAM1", "iat": 1799496000}


def test_jwt_is_renewed_after_45_minutes(register_install, push_item, fake_provider, clock):
    register_install()
    for minutes in [0, 44, 1]:
        clock.advance_time(minutes=minutes)
        push_item()
    first, second, third = list_headers(fake_provider, "authorization")
    assert first == second != third


def test_expired_jwt_is_renewed_and_push_retried(register_install, push_item, fake_provider):
    register_install()
    fake_provider.responses = [build_error(403, "ExpiredProviderToken")]
    push_item()
    assert len(set(list_headers(fake_provider, "authorization"))) == 2


def test_sandbox_token_uses_sandbox_url(register_install, push_item, fake_provider):
    register_install(provider="apns_sandbox")
    push_item()
    assert list_headers(fake_provider, ":path") == ["/sandbox/3/device/aa"]


def test_nothing_is_queued_for_unconfigured_provider(register_install, push_item, list_values):
    register_install(provider="fcm")
    push_item()
    assert list_values(DeliveryRecord.status) == []


def test_batches_share_one_connection(register_install, push_item, fake_provider, monkeypatch):
    monkeypatch.setattr(outbox, "BATCH_SIZE", 3)
    for token in "abcdef":
        register_install(token)
    push_item()
    assert (len(fake_provider.requests), fake_provider.connection_count) == (6, 1)


def test_long_title_fits_payload_limit(register_install, push_item, fake_provider):
    register_install()
    push_item(title="🚨" * 2000)
    assert len(fake_provider.requests[0].content) <= 4096


@pytest.mark.parametrize(
    "response",
    [
        build_error(429, "TooManyRequests"),
        build_error(500, "InternalServerError"),
        build_error(400, "IdleTimeout"),
        httpx.Response(410, content=b"\xff<html>"),
        httpx.Response(200, content=b"<html>"),
        DISCONNECT,
    ],
)
def test_transient_failure_is_retried_with_same_collapse_id(
    register_install, push_item, send_pushes_after, fake_provider, list_values, response
):
    register_install()
    fake_provider.responses = [response]
    push_item()
    send_pushes_after(seconds=6)
    assert list_headers(fake_provider, "apns-collapse-id") == ["item-1", "item-1"]
    assert list_values(DeliveryRecord.status) == ["sent"]


@pytest.mark.parametrize(
    ("response", "expected_disabled_flags"),
    [
        pytest.param(build_error(410, "Unregistered", timestamp=1799496000000), [], id="deleted"),
        pytest.param(build_error(410, "Unregistered", timestamp=1000), [False], id="re-registered"),
        pytest.param(build_error(400, "BadDeviceToken"), [True], id="disabled"),
        pytest.param(build_error(413, "PayloadTooLarge"), [False], id="kept"),
    ],
)
def test_permanent_failure_discards_push_and_updates_token(
    register_install, push_item, fake_provider, list_values, response, expected_disabled_flags
):
    register_install()
    fake_provider.responses = [response]
    push_item()
    assert list_values(DeliveryRecord.status) == ["discarded"]
    assert list_values(PushTokenRecord.is_disabled) == expected_disabled_flags


def test_disabled_token_is_unused_until_registered_again(
    register_install, push_item, fake_provider
):
    register_install()
    fake_provider.responses = [build_error(400, "BadDeviceToken")]
    push_item()
    push_item()
    register_install()
    push_item()
    assert list_headers(fake_provider, "apns-collapse-id") == ["item-1", "item-3"]


def test_credential_rejection_is_recorded_until_push_is_accepted(
    register_install, push_item, send_pushes_after, fake_provider, list_values
):
    register_install()
    fake_provider.responses = [build_error(403, "InvalidProviderToken")] * 2
    push_item()
    send_pushes_after(minutes=1)
    assert list_values(CredentialRejectionRecord.reason) == ["InvalidProviderToken"]
    assert list_values(CredentialRejectionRecord.first_rejected_at) == [NOW]

    send_pushes_after(minutes=1)

    assert list_values(DeliveryRecord.status) == ["sent"]
    assert list_values(CredentialRejectionRecord.reason) == []


def test_key_path_requires_key_id_and_team_id(private_key, tmp_path):
    with pytest.raises(ValueError, match="APNS_KEY_ID and APNS_TEAM_ID are required"):
        Settings(apns_key_path=tmp_path / "apns.p8")


def test_slow_response_times_out_and_push_stays_pending(
    register_install, push_item, fake_provider, list_values, monkeypatch
):
    register_install()
    monkeypatch.setattr(dispatcher, "SEND_TIMEOUT_SECONDS", 0.3)
    fake_provider.default_response = NO_RESPONSE
    with capture_logs() as logs:
        push_item()
    assert (logs[-1]["reason"], list_values(DeliveryRecord.status)) == ("TimeoutError", ["pending"])
