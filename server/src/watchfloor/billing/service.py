"""Storage of verified purchases and of the installs that they serve."""

from datetime import datetime

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from watchfloor.billing.access import build_active_condition
from watchfloor.billing.models import SubscriptionInstallRecord, SubscriptionRecord
from watchfloor.billing.purchases import Renewal, Store, VerifiedPurchase
from watchfloor.database import acquire_transaction_lock

MAX_INSTALLS_PER_SUBSCRIPTION = 5


def save_purchase(session: Session, purchase: VerifiedPurchase) -> SubscriptionRecord:
    """Create or update the subscription. The order in which reports arrive does not matter."""
    acquire_transaction_lock(session, SubscriptionRecord.__tablename__)
    subscription = _find_subscription(session, store=purchase.store, store_id=purchase.store_id)
    if subscription is None:
        subscription = SubscriptionRecord(store=purchase.store, store_id=purchase.store_id)
        _apply_purchase(session, subscription, purchase)
        session.add(subscription)
    elif not _is_outdated(purchase, subscription):
        _apply_purchase(session, subscription, purchase)
    if purchase.renewal is not None:
        _apply_renewal(subscription, purchase.renewal)
    session.flush()
    if purchase.replaced_store_id is not None:
        _revoke_replaced_subscription(session, subscription, store_id=purchase.replaced_store_id)
    return subscription


def link_install(session: Session, *, install_id: str, subscription_id: int, now: datetime) -> None:
    """Link install_id to the subscription if that is active, and unlink its oldest installs.

    An inactive one is skipped, so an old receipt cannot displace a current subscription.
    """
    is_active = exists().where(
        SubscriptionRecord.id == subscription_id, build_active_condition(now)
    )
    if not session.scalar(select(is_active)):
        return
    session.merge(
        SubscriptionInstallRecord(
            install_id=install_id, subscription_id=subscription_id, linked_at=now
        )
    )
    excess_install_ids = (
        select(SubscriptionInstallRecord.install_id)
        .where(SubscriptionInstallRecord.subscription_id == subscription_id)
        .order_by(SubscriptionInstallRecord.linked_at.desc())
        .offset(MAX_INSTALLS_PER_SUBSCRIPTION)
    )
    session.execute(
        delete(SubscriptionInstallRecord).where(
            SubscriptionInstallRecord.install_id.in_(excess_install_ids)
        )
    )


def _find_subscription(
    session: Session, *, store: Store, store_id: str
) -> SubscriptionRecord | None:
    return session.scalar(select(SubscriptionRecord).filter_by(store=store, store_id=store_id))


def _is_outdated(purchase: VerifiedPurchase, subscription: SubscriptionRecord) -> bool:
    # The billing period decides first: a refund of an earlier period is signed later, but does
    # not end the current one. Within a period, a JWS signed before a refund still verifies.
    stored_version = (subscription.purchased_at, subscription.reported_at)
    return (purchase.purchased_at, purchase.reported_at) < stored_version


def _apply_purchase(
    session: Session, subscription: SubscriptionRecord, purchase: VerifiedPurchase
) -> None:
    is_replaced = exists().where(SubscriptionRecord.replaced_store_id == purchase.store_id)
    subscription.is_revoked = purchase.is_revoked or bool(session.scalar(select(is_replaced)))
    subscription.plan = purchase.plan
    subscription.purchased_at = purchase.purchased_at
    subscription.expires_at = purchase.expires_at
    subscription.reported_at = purchase.reported_at
    # The re-check task acknowledges, so an unacknowledged purchase is due at once.
    subscription.next_check_at = (
        purchase.reported_at if purchase.needs_acknowledgement else purchase.next_check_at
    )


def _apply_renewal(subscription: SubscriptionRecord, renewal: Renewal) -> None:
    if subscription.renewal_reported_at and renewal.reported_at < subscription.renewal_reported_at:
        return
    subscription.will_renew = renewal.will_renew
    subscription.grace_expires_at = renewal.grace_expires_at
    subscription.renewal_reported_at = renewal.reported_at


def _revoke_replaced_subscription(
    session: Session, replacement: SubscriptionRecord, *, store_id: str
) -> None:
    """Google issues a new token for a plan change or a new sign-up; the old one must not work."""
    replacement.replaced_store_id = store_id
    replaced = _find_subscription(session, store=replacement.store, store_id=store_id)
    if replaced is None:
        return
    replaced.is_revoked = True
    session.execute(
        update(SubscriptionInstallRecord)
        .where(SubscriptionInstallRecord.subscription_id == replaced.id)
        .values(subscription_id=replacement.id)
    )
