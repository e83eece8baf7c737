"""The fields that we read from the App Store's signed payloads. Dates are epoch milliseconds."""

from typing import Literal

from pydantic import AwareDatetime

from watchfloor.api.schemas import ApiSchema

# App Review and TestFlight purchase in Sandbox against the production server.
Environment = Literal["Production", "Sandbox"]


class SignedPayload(ApiSchema):
    signed_date: AwareDatetime


class TransactionPayload(SignedPayload):
    bundle_id: str
    environment: Environment
    original_transaction_id: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class RenewalPayload(SignedPayload):
    auto_renew_status: bool = False
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(ApiSchema):
    environment: Environment
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(SignedPayload):
    data: NotificationData | None = None
