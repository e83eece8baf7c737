"""Google Play's SubscriptionPurchaseV2 resource and the access that each state grants."""

from datetime import UTC, datetime, timedelta

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from watchfloor.billing.purchases import Renewal, Store, VerifiedPurchase, get_plan

# CANCELED only means that renewal is off; the paid period still runs.
PAID_STATES = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}
TERMINAL_STATES = {"EXPIRED", "PENDING_PURCHASE_CANCELED"}
RECHECK_INTERVAL = timedelta(hours=6)
MIN_RECHECK_INTERVAL = timedelta(minutes=2)
# Covers the time between expiryTime and the re-check that reads the renewal.
RENEWAL_MARGIN = timedelta(minutes=10)
EPOCH = datetime.fromtimestamp(0, UTC)


class PlayModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class AutoRenewingPlan(PlayModel):
    auto_renew_enabled: bool = False


class LineItem(PlayModel):
    product_id: str
    expiry_time: AwareDatetime = EPOCH
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class PlaySubscription(PlayModel):
    subscription_state: str = ""
    acknowledgement_state: str = ""
    # A pending purchase has neither startTime nor expiryTime.
    start_time: AwareDatetime = EPOCH
    linked_purchase_token: str | None = None
    line_items: list[LineItem] = Field(min_length=1)


def convert_play_subscription(
    subscription: PlaySubscription, *, purchase_token: str, now: datetime
) -> VerifiedPurchase:
    state = subscription.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
    line_item = max(subscription.line_items, key=lambda item: item.expiry_time)
    is_paid = state in PAID_STATES
    expires_at = line_item.expiry_time if is_paid else min(line_item.expiry_time, now)
    will_renew = is_paid and line_item.auto_renewing_plan.auto_renew_enabled
    return VerifiedPurchase(
        store=Store.GOOGLE_PLAY,
        store_id=purchase_token,
        plan=get_plan(line_item.product_id),
        purchased_at=subscription.start_time,
        expires_at=expires_at,
        reported_at=now,
        renewal=Renewal(
            will_renew=will_renew,
            grace_expires_at=expires_at + RENEWAL_MARGIN if will_renew else None,
            reported_at=now,
        ),
        replaced_store_id=subscription.linked_purchase_token if is_paid else None,
        needs_acknowledgement=(
            is_paid and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
        next_check_at=_compute_next_check(state=state, expires_at=expires_at, now=now),
    )


def _compute_next_check(*, state: str, expires_at: datetime, now: datetime) -> datetime | None:
    if state in TERMINAL_STATES:
        return None
    if state in PAID_STATES and now < expires_at + RENEWAL_MARGIN:
        return now + min(RECHECK_INTERVAL, max(MIN_RECHECK_INTERVAL, expires_at - now))
    return now + RECHECK_INTERVAL
