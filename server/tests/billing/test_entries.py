"""Which receipts the production and development entries accept."""

import json

import pytest

from dev.purchase_verifier import DevPurchaseVerifier
from watchfloor.main import create_production_app

FAKE_RECEIPT = json.dumps(
    {
        "subscriptionId": "1",
        "productId": "app.watchfloor.pro.yearly",
        "purchasedAt": "2027-01-01T00:00:00Z",
        "expiresAt": "2099-01-01T00:00:00Z",
        "updatedAt": "2027-01-01T00:00:00Z",
        "willRenew": True,
    }
)


@pytest.fixture
def app(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("BROKER_URL", settings.broker_url)
    return create_production_app()


def test_dev_verifier_accepts_a_fake_receipt():
    assert DevPurchaseVerifier().verify_transaction(FAKE_RECEIPT).store_id == "Fake:1"


def test_production_entry_rejects_a_fake_receipt(install):
    response = install.submit_receipt(FAKE_RECEIPT)
    assert (response.json()["code"], install.is_pro()) == ("invalid_receipt", False)


def test_production_entry_trusts_only_apples_root(install, app_store):
    response = install.submit_receipt(app_store.sign_transaction(environment="Sandbox"))
    assert response.json()["code"] == "invalid_receipt"


def test_play_purchase_is_retryable_while_google_play_is_not_configured(install):
    response = install.submit_receipt("token", store="google_play")
    assert (response.json()["code"], install.is_pro()) == ("store_unavailable", False)
