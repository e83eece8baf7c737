import json

import httpx
import pytest

from tests.support.google_oauth import FakeGoogleOAuth, create_service_account
from watchfloor.google_oauth import AccessTokenProvider, GoogleOAuthError, load_service_account


def create_provider(handle_request):
    return AccessTokenProvider(
        account=create_service_account(),
        scope="scope-1",
        http_client=httpx.Client(transport=httpx.MockTransport(handle_request)),
    )


def test_assertion_names_the_account_and_scope():
    oauth = FakeGoogleOAuth()
    create_provider(oauth.handle_request).get_access_token()
    [claims] = oauth.assertions
    assert (claims["iss"], claims["scope"]) == ("server@example.test", "scope-1")


def test_access_token_is_cached():
    provider = create_provider(FakeGoogleOAuth().handle_request)
    assert [provider.get_access_token(), provider.get_access_token()] == ["access-1", "access-1"]


def test_access_token_near_expiry_is_replaced():
    provider = create_provider(FakeGoogleOAuth(expires_in=60).handle_request)
    assert [provider.get_access_token(), provider.get_access_token()] == ["access-1", "access-2"]


def test_invalidated_access_token_is_replaced():
    provider = create_provider(FakeGoogleOAuth().handle_request)
    provider.get_access_token()
    provider.invalidate_access_token()
    assert provider.get_access_token() == "access-2"


@pytest.mark.parametrize("status_code", [200, 400, 503])
def test_response_without_a_token_raises(status_code):
    provider = create_provider(lambda _: httpx.Response(status_code, json={"error": "denied"}))
    with pytest.raises(GoogleOAuthError, match="token request for scope-1 failed"):
        provider.get_access_token()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_key_file_is_loaded(tmp_path, encoding):
    key_path = tmp_path / "key.json"
    key = create_service_account().model_dump(mode="json") | {"type": "service_account"}
    key_path.write_text(json.dumps(key), encoding=encoding)
    assert load_service_account(key_path).project_id == "watchfloor-test"
