"""Verification of App Store transactions and version 2 server notifications."""

import ssl
from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from importlib.resources import files
from typing import TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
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

Payload = TypeVar("Payload")

APPLE_ROOT_CERTIFICATE = ssl.PEM_cert_to_DER_cert(
    files("watchfloor.billing").joinpath("data/apple_root_ca_g3.pem").read_text(encoding="ascii")
)


class AppStoreVerifier:
    def __init__(
        self,
        *,
        app_apple_id: int | None,
        root_certificate: bytes = APPLE_ROOT_CERTIFICATE,
        check_revocation: bool = True,
    ) -> None:
        # App Review and TestFlight purchase in Sandbox against the production server.
        # Sandbox is tried first because its notifications have no appAppleId, which the
        # Production verifier would report as another app instead of another environment.
        environments = [Environment.SANDBOX]
        if app_apple_id is not None:
            environments.append(Environment.PRODUCTION)
        self._verifiers = {
            environment: SignedDataVerifier(
                [root_certificate], check_revocation, environment, APPLICATION_ID, app_apple_id
            )
            for environment in environments
        }

    def verify_transaction(self, jws: str) -> VerifiedPurchase:
        transaction = self._decode_jws(SignedDataVerifier.verify_and_decode_signed_transaction, jws)
        plan = get_plan(transaction.productId)
        if not (transaction.purchaseDate and transaction.expiresDate and transaction.signedDate):
            raise InvalidReceiptError("transaction lacks purchaseDate, expiresDate or signedDate")
        if not transaction.originalTransactionId:
            raise InvalidReceiptError("transaction lacks originalTransactionId")
        return VerifiedPurchase(
            store=Store.APP_STORE,
            # Transaction identifiers are unique only within an environment.
            store_id=f"{transaction.rawEnvironment}:{transaction.originalTransactionId}",
            plan=plan,
            purchased_at=_parse_timestamp(transaction.purchaseDate),
            expires_at=_parse_timestamp(transaction.expiresDate),
            reported_at=_parse_timestamp(transaction.signedDate),
            is_revoked=transaction.revocationDate is not None,
        )

    def verify_notification(self, jws: str) -> VerifiedPurchase | None:
        """Return the purchase that the notification describes, or None if it describes none.

        Every subscription event carries the full state, so notificationType is not needed.
        """
        data = self._decode_jws(SignedDataVerifier.verify_and_decode_notification, jws).data
        if data is None or data.signedTransactionInfo is None:
            return None
        purchase = self.verify_transaction(data.signedTransactionInfo)
        if data.signedRenewalInfo is None:
            return purchase
        return replace(purchase, renewal=self._verify_renewal(data.signedRenewalInfo))

    def _verify_renewal(self, jws: str) -> Renewal:
        renewal = self._decode_jws(SignedDataVerifier.verify_and_decode_renewal_info, jws)
        if not renewal.signedDate:
            raise InvalidReceiptError("renewal information lacks signedDate")
        grace_timestamp = renewal.gracePeriodExpiresDate
        return Renewal(
            will_renew=renewal.autoRenewStatus == AutoRenewStatus.ON,
            grace_expires_at=_parse_timestamp(grace_timestamp) if grace_timestamp else None,
            reported_at=_parse_timestamp(renewal.signedDate),
        )

    def _decode_jws(
        self, decode: Callable[[SignedDataVerifier, str], Payload], jws: str
    ) -> Payload:
        for verifier in self._verifiers.values():
            try:
                return decode(verifier, jws)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unreachable") from error
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise InvalidReceiptError(f"JWS was rejected: {error.status.name}") from error
        if Environment.PRODUCTION not in self._verifiers:
            raise StoreUnavailableError("Production purchases require APP_STORE_APP_ID to be set")
        raise InvalidReceiptError("JWS was rejected: INVALID_ENVIRONMENT")


def _parse_timestamp(epoch_milliseconds: int) -> datetime:
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)
