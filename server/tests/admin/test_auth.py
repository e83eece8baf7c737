import pytest
from pydantic import ValidationError

from dev.config import ADMIN_TOKEN
from watchfloor.settings import Settings


def test_routes_are_off_without_a_configured_token(client):
    response = client.get("/admin/sources", headers={"Authorization": f"Bearer {ADMIN_TOKEN}"})

    assert response.status_code == 404


@pytest.mark.parametrize(
    "authorization", [b"", b"Bearer wrong", b"Bearer \xe9", f"Basic {ADMIN_TOKEN}".encode()]
)
def test_every_route_refuses_other_credentials(admin_client, authorization):
    status_codes = {
        admin_client.request(method, path, headers={b"Authorization": authorization}).status_code
        for method in ("GET", "PUT", "DELETE")
        for path in ("/admin/sources", "/admin/streams", "/admin/layers/base")
    }

    assert status_codes == {401}


def test_short_token_is_refused_at_startup():
    with pytest.raises(ValidationError, match="at least 32"):
        Settings(admin_token="secret")
