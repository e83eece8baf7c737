from dataclasses import replace
from uuid import UUID

import pytest

from tests.billing.fake_app_store import FakeAppStore
from tests.billing.fake_google_play import FakeGooglePlay


class BillingClient:
    """The billing routes as one install calls them."""

    def __init__(self, client, install_index):
        self.client = client
        self.headers = {"X-Install-Id": str(UUID(int=install_index, version=4))}

    def submit_receipt(self, receipt, *, store="app_store"):
        body = {"store": store, "receipt": receipt}
        return self.client.post("/billing/purchases", json=body, headers=self.headers)

    def get_entitlement(self):
        return self.client.get("/billing/entitlement", headers=self.headers).json()

    def is_pro(self):
        return self.get_entitlement()["pro"]


@pytest.fixture(scope="session")
def app_store():
    return FakeAppStore()


@pytest.fixture
def google_play():
    return FakeGooglePlay()


@pytest.fixture
def dependencies(dependencies, app_store, google_play):
    return replace(
        dependencies, app_store=app_store.create_verifier(), google_play=google_play.create_client()
    )


@pytest.fixture
def installs(client):
    return [BillingClient(client, install_index) for install_index in range(6)]


@pytest.fixture
def install(installs):
    return installs[0]
