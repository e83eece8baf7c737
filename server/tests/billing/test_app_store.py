import jwt
import pytest

from tests.billing.fake_app_store import FakeAppStore, get_timestamp
from watchfloor.billing.purchases import InvalidReceiptError, StoreUnavailableError

APP_STORE = FakeAppStore()
VERIFIER = APP_STORE.create_verifier()


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_signed_transaction_is_accepted(environment):
    purchase = VERIFIER.verify_transaction(APP_STORE.sign_transaction(environment=environment))
    assert (purchase.store_id, purchase.plan) == (f"{environment}:2000000001", "monthly")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"bundleId": "com.example.other"}, "is another app's"),
        ({"productId": "app.watchfloor.tip"}, "is not a Pro plan"),
        ({"environment": "Xcode"}, "field environment"),
        ({"environment": "LocalTesting"}, "field environment"),
        ({"expiresDate": None}, "field expiresDate"),
        ({"originalTransactionId": None}, "field originalTransactionId"),
        ({"signedDate": get_timestamp(days=400)}, "certificate chain"),
    ],
)
def test_transaction_with_an_invalid_claim_is_rejected(overrides, expected_message):
    with pytest.raises(InvalidReceiptError, match=expected_message):
        VERIFIER.verify_transaction(APP_STORE.sign_transaction(**overrides))


def test_chain_with_an_untrusted_root_is_rejected():
    with pytest.raises(InvalidReceiptError, match="certificate chain"):
        VERIFIER.verify_transaction(FakeAppStore().sign_transaction())


def test_trusted_chain_with_another_signing_key_is_rejected():
    other_store = FakeAppStore()
    other_store.chain = APP_STORE.chain
    with pytest.raises(InvalidReceiptError, match="signature is invalid"):
        VERIFIER.verify_transaction(other_store.sign_transaction())


@pytest.mark.parametrize("missing_marker", ["leaf_oid", "intermediate_oid"])
def test_chain_without_an_app_store_extension_is_rejected(missing_marker):
    app_store = FakeAppStore(**{missing_marker: None})
    with pytest.raises(InvalidReceiptError, match="certificate chain"):
        app_store.create_verifier().verify_transaction(app_store.sign_transaction())


def test_modified_payload_is_rejected():
    header, _, signature = APP_STORE.sign_transaction().split(".")
    _, payload, _ = APP_STORE.sign_transaction(expiresDate=get_timestamp(days=9999)).split(".")
    with pytest.raises(InvalidReceiptError, match="signature is invalid"):
        VERIFIER.verify_transaction(f"{header}.{payload}.{signature}")


def test_unsigned_transaction_is_rejected():
    claims = jwt.decode(APP_STORE.sign_transaction(), options={"verify_signature": False})
    with pytest.raises(InvalidReceiptError, match="field x5c"):
        VERIFIER.verify_transaction(jwt.encode(claims, None, algorithm="none"))


def test_production_transaction_is_retryable_while_the_app_id_is_unset():
    verifier = APP_STORE.create_verifier(app_apple_id=None)
    with pytest.raises(StoreUnavailableError, match="APP_STORE_APP_ID"):
        verifier.verify_transaction(APP_STORE.sign_transaction())
