from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

import structlog
from fastapi import APIRouter

from watchfloor.api.errors import ApiError
from watchfloor.api.injection import ContextDependency, InstallId
from watchfloor.billing import service
from watchfloor.billing.access import load_active_subscription
from watchfloor.billing.purchases import (
    InvalidReceiptError,
    Store,
    StoreUnavailableError,
    VerifiedPurchase,
)
from watchfloor.billing.schemas import AppStoreNotification, Entitlement, PurchaseSubmission
from watchfloor.billing.tasks import recheck_play_subscriptions
from watchfloor.context import Context

logger = structlog.get_logger()
router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/entitlement")
def get_entitlement(context: ContextDependency, install_id: InstallId) -> Entitlement:
    subscription = load_active_subscription(context, install_id)
    if subscription is None:
        return Entitlement(pro=False, last_checked=context.get_time())
    return Entitlement(
        pro=True,
        expires_at=subscription.access_expires_at,
        last_checked=context.get_time(),
        plan=subscription.plan,
        will_renew=subscription.will_renew,
    )


@router.post("/purchases")
def submit_purchase(
    submission: PurchaseSubmission, context: ContextDependency, install_id: InstallId
) -> Entitlement:
    """Verify a new or restored purchase and link this install to it. Idempotent.

    Answers 400 `invalid_receipt`, or 503 `store_unavailable` if a later attempt may succeed.
    """
    with _convert_verification_errors():
        purchase = _verify_submission(context, submission)
    with context.database.begin_write() as session:
        subscription = service.save_purchase(session, purchase)
        service.link_install(
            session, install_id=install_id, subscription_id=subscription.id, now=context.get_time()
        )
    if purchase.needs_acknowledgement:
        context.enqueue_task(recheck_play_subscriptions)
    return get_entitlement(context, install_id)


@router.post("/app-store/notifications", status_code=HTTPStatus.NO_CONTENT)
def receive_app_store_notification(
    notification: AppStoreNotification, context: ContextDependency
) -> None:
    """Receive an App Store Server Notification, version 2."""
    with _convert_verification_errors():
        purchase = context.dependencies.app_store.verify_notification(notification.signed_payload)
    if purchase is not None:
        with context.database.begin_write() as session:
            service.save_purchase(session, purchase)


def _verify_submission(context: Context, submission: PurchaseSubmission) -> VerifiedPurchase:
    if submission.store == Store.APP_STORE:
        return context.dependencies.app_store.verify_transaction(submission.receipt)
    google_play = context.dependencies.google_play
    if google_play is None:
        raise StoreUnavailableError("Google Play purchases require GOOGLE_PLAY_KEY_PATH to be set")
    return google_play.fetch_purchase(submission.receipt, now=context.get_time())


@contextmanager
def _convert_verification_errors() -> Iterator[None]:
    try:
        yield
    except InvalidReceiptError as error:
        logger.info("receipt_rejected", reason=str(error))
        raise ApiError(
            HTTPStatus.BAD_REQUEST, code="invalid_receipt", message=str(error)
        ) from error
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", reason=str(error))
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            code="store_unavailable",
            message="the receipt cannot be verified now; submit it again later",
        ) from error
