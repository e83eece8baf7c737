"""The scheduled re-check through which Google Play renewals, expiry and refunds arrive."""

from datetime import timedelta

import structlog
from sqlalchemy import select

from watchfloor.billing import service
from watchfloor.billing.google_play import GooglePlayClient
from watchfloor.billing.google_play_state import RECHECK_INTERVAL
from watchfloor.billing.models import SubscriptionRecord
from watchfloor.billing.purchases import InvalidReceiptError, StoreUnavailableError
from watchfloor.context import Context

logger = structlog.get_logger()

RETRY_DELAY = timedelta(minutes=2)


def recheck_play_subscriptions(context: Context) -> None:
    """Refresh each subscription whose next_check_at has passed, and acknowledge new purchases."""
    google_play = context.dependencies.google_play
    if google_play is None:
        return
    while subscription := _claim_due_subscription(context):
        try:
            _recheck_subscription(context, google_play, purchase_token=subscription.store_id)
        except InvalidReceiptError as error:
            logger.warning(
                "play_token_rejected", subscription_id=subscription.id, reason=str(error)
            )
            _reschedule_rejected_subscription(context, subscription.id)
        except StoreUnavailableError as error:
            logger.warning("store_unavailable", subscription_id=subscription.id, reason=str(error))
            return


def _claim_due_subscription(context: Context) -> SubscriptionRecord | None:
    """Moving next_check_at acts as a lease: a failed or interrupted check becomes due again."""
    now = context.get_time()
    with context.database.begin_write() as session:
        subscription = session.scalar(
            select(SubscriptionRecord)
            .where(SubscriptionRecord.next_check_at <= now)
            .order_by(SubscriptionRecord.next_check_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if subscription is not None:
            subscription.next_check_at = now + RETRY_DELAY
        return subscription


def _recheck_subscription(
    context: Context, google_play: GooglePlayClient, *, purchase_token: str
) -> None:
    purchase = google_play.fetch_purchase(purchase_token, now=context.get_time())
    if purchase.needs_acknowledgement:
        purchase = google_play.acknowledge_purchase(purchase)
    with context.database.begin_write() as session:
        service.save_purchase(session, purchase)


def _reschedule_rejected_subscription(context: Context, subscription_id: int) -> None:
    """Stop checking once access has ended. A rejection alone does not end a paid period."""
    now = context.get_time()
    with context.database.begin_write() as session:
        subscription = session.get_one(SubscriptionRecord, subscription_id)
        has_expired = subscription.access_expires_at <= now
        subscription.next_check_at = None if has_expired else now + RECHECK_INTERVAL
