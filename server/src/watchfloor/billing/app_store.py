"""Verification of App Store transactions and version 2 server notifications."""

from dataclasses import dataclass, replace

from cryptography import x509

from watchfloor.billing.app_store_jws import APPLE_ROOT_CERTIFICATE, decode_jws
from watchfloor.billing.app_store_payloads import (
    Environment,
    NotificationPayload,
    RenewalPayload,
    TransactionPayload,
)
from watchfloor.billing.purchases import (
    APPLICATION_ID,
    InvalidReceiptError,
    Renewal,
    Store,
    StoreUnavailableError,
    VerifiedPurchase,
    get_plan,
)


@dataclass(frozen=True, kw_only=True)
class AppStoreVerifier:
    app_apple_id: int | None = None
    root_certificate: x509.Certificate = APPLE_ROOT_CERTIFICATE

    def verify_transaction(self, jws: str) -> VerifiedPurchase:
        transaction = decode_jws(jws, TransactionPayload, root=self.root_certificate)
        if transaction.bundle_id != APPLICATION_ID:
            raise InvalidReceiptError(f"bundleId {transaction.bundle_id!r} is another app's")
        self._check_configuration(transaction.environment)
        return VerifiedPurchase(
            store=Store.APP_STORE,
            # Transaction identifiers are unique only within an environment.
            store_id=f"{transaction.environment}:{transaction.original_transaction_id}",
            plan=get_plan(transaction.product_id),
            purchased_at=transaction.purchase_date,
            expires_at=transaction.expires_date,
            reported_at=transaction.signed_date,
            is_revoked=transaction.revocation_date is not None,
        )

    def verify_notification(self, jws: str) -> VerifiedPurchase | None:
        """Return the purchase that the notification describes, or None if it describes none.

        Every subscription event carries the full state, so notificationType is not needed.
        """
        data = decode_jws(jws, NotificationPayload, root=self.root_certificate).data
        if data is None or data.signed_transaction_info is None:
            return None
        purchase = self.verify_transaction(data.signed_transaction_info)
        if data.environment == "Production" and data.app_apple_id != self.app_apple_id:
            raise InvalidReceiptError(f"appAppleId {data.app_apple_id} is not APP_STORE_APP_ID")
        if data.signed_renewal_info is None:
            return purchase
        return replace(purchase, renewal=self._verify_renewal(data.signed_renewal_info))

    def _verify_renewal(self, jws: str) -> Renewal:
        renewal = decode_jws(jws, RenewalPayload, root=self.root_certificate)
        return Renewal(
            will_renew=renewal.auto_renew_status,
            grace_expires_at=renewal.grace_period_expires_date,
            reported_at=renewal.signed_date,
        )

    def _check_configuration(self, environment: Environment) -> None:
        # Without the app's identifier, the renewals and refunds of a purchase would be rejected.
        if environment == "Production" and self.app_apple_id is None:
            raise StoreUnavailableError("Production purchases require APP_STORE_APP_ID to be set")
