"""Which installs are Pro: SQL for queries and FastAPI dependencies for routes."""

from datetime import datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from watchfloor.api.errors import ApiError
from watchfloor.api.injection import ContextDependency, InstallId
from watchfloor.billing.models import SubscriptionInstallRecord, SubscriptionRecord


def build_active_condition(now: datetime) -> ColumnElement[bool]:
    return ~SubscriptionRecord.is_revoked & (
        (SubscriptionRecord.expires_at > now) | (SubscriptionRecord.grace_expires_at > now)
    )


def select_pro_install_ids(*, now: datetime) -> Select[str]:
    """Build a SELECT of the install ids that are Pro at now, for a join or an IN clause."""
    return (
        select(SubscriptionInstallRecord.install_id)
        .join(SubscriptionRecord)
        .where(build_active_condition(now))
    )


def find_active_subscription(
    session: Session, *, install_id: str, now: datetime
) -> SubscriptionRecord | None:
    return session.scalar(
        select(SubscriptionRecord)
        .join(SubscriptionInstallRecord)
        .where(SubscriptionInstallRecord.install_id == install_id, build_active_condition(now))
    )


def load_active_subscription(
    context: ContextDependency, install_id: InstallId
) -> SubscriptionRecord | None:
    with context.database.begin_read() as session:
        return find_active_subscription(session, install_id=install_id, now=context.get_time())


ActiveSubscription = Annotated[SubscriptionRecord | None, Depends(load_active_subscription)]


async def has_pro_access(subscription: ActiveSubscription) -> bool:
    return subscription is not None


async def require_pro(subscription: ActiveSubscription) -> int:
    """Return the id of the install's subscription, or answer 403."""
    if subscription is None:
        raise ApiError(
            HTTPStatus.FORBIDDEN, code="pro_required", message="a Pro subscription is required"
        )
    return subscription.id


IsPro = Annotated[bool, Depends(has_pro_access)]
ProSubscriptionId = Annotated[int, Depends(require_pro)]
