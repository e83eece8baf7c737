from dataclasses import replace

import httpx
import pytest
from structlog.testing import capture_logs

from tests.alerts.fake_provider import DISCONNECT, NO_RESPONSE
from tests.support.google_oauth import FakeGoogleOAuth, create_service_account
from watchfloor.alerts import dispatcher
from watchfloor.alerts.models import CredentialRejectionRecord, DeliveryRecord, PushTokenRecord
from watchfloor.alerts.providers.fcm import FCM_SCOPE, FcmSender
from watchfloor.alerts.schemas import PushProvider
from watchfloor.google_oauth import AccessTokenProvider


@pytest.fixture
def oauth():
    return FakeGoogleOAuth()


@pytest.fixture
def dependencies(dependencies, fake_provider, oauth):
    fake_provider.default_response = httpx.Response(200, json={"name": "projects/p/messages/1"})
    transport = httpx.MockTransport(lambda request: oauth.handle_request(request))
    token_provider = AccessTokenProvider(
        account=create_service_account(),
        scope=FCM_SCOPE,
        http_client=httpx.Client(transport=transport),
    )
    sender = FcmSender(base_url=fake_provider.url, project_id="demo", token_provider=token_provider)
    return replace(dependencies, push_senders={PushProvider.FCM: sender})


@pytest.fixture(autouse=True)
def android_install(register_install):
    return register_install("device:token-1", provider="fcm")


def build_error(status_code, status, error_code=None, *, message="", headers=None):
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    error = {"status": status, "message": message, "details": [detail] if error_code else []}
    return httpx.Response(status_code, json={"error": error}, headers=headers)


def test_request_follows_fcm_contract(push_item, fake_provider, oauth):
    push_item(title="Strike on Łódź")
    [request] = fake_provider.requests
    assert oauth.assertions[0]["scope"] == "https://www.googleapis.com/auth/firebase.messaging"
    assert request.headers[":path"] == "/v1/projects/demo/messages:send"
    assert request.headers["authorization"] == "Bearer access-1"
    assert request.payload["message"] == {
        "token": "device:token-1",
        "android": {"priority": "high", "ttl": "7200s"},
        "data": {
            "title": "Critical · Europe",
            "message": "Strike on Łódź",
            "body": '{"newsId":"item-1","threat":"critical"}',
            "channelId": "critical",
            "tag": "item-1",
        },
    }


def test_access_token_is_renewed_after_401(push_item, fake_provider, list_values):
    fake_provider.responses = [build_error(401, "UNAUTHENTICATED")]
    push_item()
    assert fake_provider.requests[1].headers["authorization"] == "Bearer access-2"
    assert list_values(DeliveryRecord.status) == ["sent"]


@pytest.mark.parametrize(
    "response",
    [
        build_error(500, "INTERNAL", "INTERNAL"),
        httpx.Response(404, content=b"\xff<html>"),
        httpx.Response(200, json=[]),
        DISCONNECT,
    ],
)
def test_transient_failure_is_retried_with_same_tag(
    push_item, send_pushes_after, fake_provider, list_values, response
):
    fake_provider.responses = [response]
    push_item()
    send_pushes_after(seconds=6)
    tags = [request.payload["message"]["data"]["tag"] for request in fake_provider.requests]
    assert (tags, list_values(DeliveryRecord.status)) == (["item-1", "item-1"], ["sent"])


@pytest.mark.parametrize(("headers", "expected_seconds"), [({"Retry-After": "300"}, 300), ({}, 60)])
def test_429_delays_retry(push_item, send_pushes_after, fake_provider, headers, expected_seconds):
    response = build_error(429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED", headers=headers)
    fake_provider.responses = [response]
    push_item()
    send_pushes_after(seconds=expected_seconds - 1)
    assert len(fake_provider.requests) == 1
    send_pushes_after(seconds=1)
    assert len(fake_provider.requests) == 2


@pytest.mark.parametrize(
    ("response", "expected_disabled_flags"),
    [
        (build_error(404, "NOT_FOUND", "UNREGISTERED"), []),
        (build_error(404, "NOT_FOUND"), [False]),
        (build_error(403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH"), [True]),
        (build_error(400, "INVALID_ARGUMENT", message="Not a valid registration token"), [True]),
        (build_error(400, "INVALID_ARGUMENT", message="Invalid ttl"), [False]),
    ],
)
def test_permanent_failure_discards_push_and_updates_token(
    push_item, fake_provider, list_values, response, expected_disabled_flags
):
    fake_provider.responses = [response]
    push_item()
    assert list_values(DeliveryRecord.status) == ["discarded"]
    assert list_values(PushTokenRecord.is_disabled) == expected_disabled_flags


def test_denied_permission_is_credential_rejection(push_item, fake_provider, list_values):
    fake_provider.responses = [build_error(403, "PERMISSION_DENIED")]
    push_item()
    assert list_values(CredentialRejectionRecord.reason) == ["PERMISSION_DENIED"]


@pytest.mark.parametrize(
    ("status_code", "expected_reasons"),
    [(400, ["OAuth token request returned HTTP 400"]), (503, [])],
)
def test_oauth_failure_is_credential_rejection_only_if_key_is_refused(
    push_item, oauth, list_values, status_code, expected_reasons
):
    oauth.handle_request = lambda _request: httpx.Response(status_code)
    push_item()
    assert list_values(CredentialRejectionRecord.reason) == expected_reasons
    assert list_values(DeliveryRecord.status) == ["pending"]


def test_slow_response_times_out_and_push_stays_pending(
    push_item, fake_provider, list_values, monkeypatch
):
    monkeypatch.setattr(dispatcher, "SEND_TIMEOUT_SECONDS", 0.3)
    fake_provider.default_response = NO_RESPONSE
    with capture_logs() as logs:
        push_item()
    assert (logs[-1]["reason"], list_values(DeliveryRecord.status)) == ("TimeoutError", ["pending"])
