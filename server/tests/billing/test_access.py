from datetime import timedelta

import pytest

from tests.support.fakes import NOW
from watchfloor.billing.access import IsPro, ProSubscriptionId, select_pro_install_ids


@pytest.fixture
def app(app):
    @app.get("/is-pro")
    def get_is_pro(is_pro: IsPro):
        return is_pro

    @app.get("/subscription-id")
    def get_subscription_id(subscription_id: ProSubscriptionId):
        return subscription_id

    return app


def test_free_install_is_not_pro(client):
    assert client.get("/is-pro").json() is False


def test_subscribed_install_is_pro(pro_client):
    assert pro_client.get("/is-pro").json() is True


def test_pro_route_answers_403_to_a_free_install(client):
    response = client.get("/subscription-id")
    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_pro_route_receives_the_subscription_id(client, install_id, grant_pro):
    subscription_id = grant_pro(install_id)
    assert client.get("/subscription-id").json() == subscription_id


def test_pro_route_answers_403_from_the_moment_of_expiry(pro_client, clock):
    clock.advance_time(days=365)
    assert pro_client.get("/subscription-id").status_code == 403


def test_pro_install_ids_exclude_expired_subscriptions(database, grant_pro):
    grant_pro("current")
    grant_pro("expired", expires_at=NOW + timedelta(days=1))
    statement = select_pro_install_ids(now=NOW + timedelta(days=2))
    with database.begin_read() as session:
        assert session.scalars(statement).all() == ["current"]
