"""The state of a purchase as a store reports it, in one shape for both stores."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

# The iOS bundle identifier and the Android package name.
APPLICATION_ID = "app.watchfloor"


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Plan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


PRODUCT_IDS = {plan: f"{APPLICATION_ID}.pro.{plan}" for plan in Plan}


class InvalidReceiptError(Exception):
    """The receipt is not a store's record of a Pro purchase. The message omits the receipt."""


class StoreUnavailableError(Exception):
    """The receipt could not be checked; a retry may succeed. The message omits the receipt."""


@dataclass(frozen=True, kw_only=True)
class Renewal:
    will_renew: bool
    grace_expires_at: datetime | None
    reported_at: datetime


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    store: Store
    store_id: str
    plan: Plan
    purchased_at: datetime
    expires_at: datetime
    reported_at: datetime
    is_revoked: bool = False
    # An App Store transaction submitted by the app has no renewal information.
    renewal: Renewal | None = None
    # The remaining fields apply to Google Play only.
    replaced_store_id: str | None = None
    needs_acknowledgement: bool = False
    next_check_at: datetime | None = None


def get_plan(product_id: str | None) -> Plan:
    for plan, plan_product_id in PRODUCT_IDS.items():
        if product_id == plan_product_id:
            return plan
    raise InvalidReceiptError(f"product_id {product_id!r} is not a Pro plan")
