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
        ({"bundleId": "com.example.other"}, "INVALID_APP_IDENTIFIER"),
        ({"productId": "app.watchfloor.tip"}, "is not a Pro plan"),
        ({"environment": "Xcode"}, "INVALID_ENVIRONMENT"),
        ({"environment": "LocalTesting"}, "INVALID_ENVIRONMENT"),
        ({"expiresDate": None}, "lacks purchaseDate, expiresDate or signedDate"),
        ({"originalTransactionId": None}, "lacks originalTransactionId"),
        ({"signedDate": get_timestamp(days=400)}, "VERIFICATION_FAILURE"),
    ],
)
def test_transaction_with_an_invalid_claim_is_rejected(overrides, expected_message):
    with pytest.raises(InvalidReceiptError, match=expected_message):
        VERIFIER.verify_transaction(APP_STORE.sign_transaction(**overrides))


def test_chain_with_an_untrusted_root_is_rejected():
    with pytest.raises(InvalidReceiptError, match="VERIFICATION_FAILURE"):
        VERIFIER.verify_transaction(FakeAppStore().sign_transaction())


def test_trusted_chain_with_another_signing_key_is_rejected():
    other_store = FakeAppStore()
    other_store.chain = APP_STORE.chain
    with pytest.raises(InvalidReceiptError, match="VERIFICATION_FAILURE"):
        VERIFIER.verify_transaction(other_store.sign_transaction())


def test_leaf_without_the_receipt_signing_extension_is_rejected():
    app_store = FakeAppStore(leaf_oid=None)
    with pytest.raises(InvalidReceiptError, match="VERIFICATION_FAILURE"):
        app_store.create_verifier().verify_transaction(app_store.sign_transaction())


def test_modified_payload_is_rejected():
    header, _, signature = APP_STORE.sign_transaction().split(".")
    _, payload, _ = APP_STORE.sign_transaction(expiresDate=get_timestamp(days=9999)).split(".")
    with pytest.raises(InvalidReceiptError, match="VERIFICATION_FAILURE"):
        VERIFIER.verify_transaction(f"{header}.{payload}.{signature}")


def test_unsigned_transaction_is_rejected():
    claims = jwt.decode(APP_STORE.sign_transaction(), options={"verify_signature": False})
    with pytest.raises(InvalidReceiptError, match="VERIFICATION_FAILURE"):
        VERIFIER.verify_transaction(jwt.encode(claims, None, algorithm="none"))


def test_production_transaction_is_retryable_while_the_app_id_is_unset():
    verifier = APP_STORE.create_verifier(app_apple_id=None)
    with pytest.raises(StoreUnavailableError, match="APP_STORE_APP_ID"):
        verifier.verify_transaction(APP_STORE.sign_transaction())
