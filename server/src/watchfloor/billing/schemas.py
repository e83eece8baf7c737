from datetime import datetime

from pydantic import Field

from watchfloor.api.schemas import ApiSchema
from watchfloor.billing.purchases import Plan, Store


class Entitlement(ApiSchema):
    pro: bool
    expires_at: datetime | None = Field(default=None, description="Includes any grace period.")
    last_checked: datetime = Field(description="The server's current time.")
    plan: Plan | None = None
    will_renew: bool | None = Field(default=None, description="Null until the store reports it.")


class PurchaseSubmission(ApiSchema):
    store: Store
    receipt: str = Field(
        min_length=1, description="A signed App Store transaction or a Google Play purchase token."
    )


class AppStoreNotification(ApiSchema):
    signed_payload: str = Field(min_length=1)
