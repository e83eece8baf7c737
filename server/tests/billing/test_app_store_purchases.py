from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.billing.fake_app_store import FakeAppStore, get_timestamp

PREVIOUS_PERIOD = {"purchaseDate": get_timestamp(days=-31), "expiresDate": get_timestamp(days=-1)}


@pytest.fixture
def send_notification(client, app_store):
    def send_notification(notification_type, *, signer=app_store, **claims):
        body = {"signedPayload": signer.sign_notification(notification_type, **claims)}
        return client.post("/billing/app-store/notifications", json=body)

    return send_notification


@pytest.fixture
def subscriber(install, app_store):
    install.submit_receipt(app_store.sign_transaction()).raise_for_status()
    return install


def test_new_install_is_free(install):
    assert install.is_pro() is False


def test_purchase_grants_pro(install, app_store):
    assert install.submit_receipt(app_store.sign_transaction()).json() == {
        "pro": True,
        "expiresAt": "2027-02-07T12:00:00Z",
        "lastChecked": "2027-01-09T12:00:00Z",
        "plan": "monthly",
        "willRenew": None,
    }


def test_purchase_grants_nothing_to_other_installs(subscriber, installs):
    assert installs[1].is_pro() is False


def test_forged_receipt_grants_nothing(install):
    response = install.submit_receipt(FakeAppStore().sign_transaction())
    assert (response.json()["code"], install.is_pro()) == ("invalid_receipt", False)


@pytest.mark.parametrize(
    "claims",
    [PREVIOUS_PERIOD, {"revocationDate": get_timestamp()}, {"bundleId": "com.example.other"}],
    ids=["expired", "revoked", "other_app"],
)
def test_unusable_receipt_grants_nothing(install, app_store, claims):
    install.submit_receipt(app_store.sign_transaction(**claims))
    assert install.is_pro() is False


def test_expired_receipt_does_not_displace_the_current_subscription(subscriber, app_store):
    receipt = app_store.sign_transaction(originalTransactionId="7", **PREVIOUS_PERIOD)
    assert subscriber.submit_receipt(receipt).json()["pro"] is True


def test_subscription_serves_its_five_newest_installs(installs, app_store, clock):
    for install in installs:
        install.submit_receipt(app_store.sign_transaction())
        clock.advance_time(minutes=1)
    assert [install.is_pro() for install in installs] == [False, True, True, True, True, True]


def test_concurrent_submissions_link_exactly_five_installs(installs, app_store):
    receipt = app_store.sign_transaction()
    with ThreadPoolExecutor(len(installs)) as executor:
        list(executor.map(lambda install: install.submit_receipt(receipt), installs))
    assert sum(install.is_pro() for install in installs) == 5


def test_renewal_notification_extends_the_subscription(subscriber, send_notification):
    send_notification(
        "DID_RENEW", purchaseDate=get_timestamp(days=29), expiresDate=get_timestamp(days=59)
    )
    assert subscriber.get_entitlement()["expiresAt"] == "2027-03-09T12:00:00Z"


def test_cancelled_subscription_stays_pro_until_expiry(subscriber, send_notification):
    send_notification("DID_CHANGE_RENEWAL_STATUS", renewal={"autoRenewStatus": 0})
    entitlement = subscriber.get_entitlement()
    assert (entitlement["pro"], entitlement["willRenew"]) == (True, False)


def test_delayed_notification_does_not_overwrite_a_newer_one(subscriber, send_notification):
    send_notification("DID_CHANGE_RENEWAL_STATUS", renewal={"autoRenewStatus": 0})
    send_notification("SUBSCRIBED", signedDate=get_timestamp(days=-1))
    assert subscriber.get_entitlement()["willRenew"] is False


def test_refund_notification_ends_pro(subscriber, send_notification):
    send_notification("REFUND", revocationDate=get_timestamp())
    assert subscriber.is_pro() is False


def test_receipt_from_before_a_refund_grants_nothing(install, app_store, send_notification):
    send_notification("REFUND", revocationDate=get_timestamp())
    assert install.submit_receipt(app_store.sign_transaction()).json()["pro"] is False


def test_refund_of_an_earlier_period_keeps_the_current_one(subscriber, send_notification):
    send_notification("REFUND", revocationDate=get_timestamp(), **PREVIOUS_PERIOD)
    assert subscriber.is_pro() is True


def test_reversed_refund_restores_pro(subscriber, send_notification):
    send_notification("REFUND", revocationDate=get_timestamp())
    send_notification("REFUND_REVERSED", signedDate=get_timestamp(minutes=1))
    assert subscriber.is_pro() is True


def test_grace_period_survives_a_resubmitted_receipt(install, app_store, send_notification):
    renewal = {"gracePeriodExpiresDate": get_timestamp(days=15)}
    send_notification("DID_FAIL_TO_RENEW", renewal=renewal, **PREVIOUS_PERIOD)
    receipt = app_store.sign_transaction(signedDate=get_timestamp(minutes=1), **PREVIOUS_PERIOD)
    assert install.submit_receipt(receipt).json()["expiresAt"] == "2027-01-24T12:00:00Z"


def test_forged_notification_changes_nothing(subscriber, send_notification):
    response = send_notification("REFUND", signer=FakeAppStore(), revocationDate=get_timestamp())
    assert (response.status_code, subscriber.is_pro()) == (400, True)


def test_notification_without_a_transaction_is_accepted(send_notification):
    assert send_notification("TEST").status_code == 204
