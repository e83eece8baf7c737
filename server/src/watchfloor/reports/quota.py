"""The daily limits. They count report rows, so no counter needs a refund when a report fails."""

from datetime import UTC, datetime, time, timedelta
from http import HTTPStatus
from math import ceil

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from watchfloor.api.errors import ApiError
from watchfloor.database import acquire_transaction_lock
from watchfloor.reports.jobs import fail_overdue_reports
from watchfloor.reports.models import ReportRecord
from watchfloor.reports.schemas import ReportStatus

MAX_REPORTS_PER_INSTALL = 20
MAX_ATTEMPTS_PER_SUBSCRIPTION = 100


def check_quota(session: Session, *, install_id: str, subscription_id: int, now: datetime) -> None:
    """Raise 429 at either limit. Insert the report in the same transaction, which holds a lock."""
    acquire_transaction_lock(session, "report_quota")
    fail_overdue_reports(session, now=now)
    day_start = datetime.combine(now.date(), time.min, UTC)

    def check_limit(max_count: int, unit: str, condition: ColumnElement[bool]) -> None:
        statement = select(func.count()).where(ReportRecord.created_at >= day_start, condition)
        if session.execute(statement).scalar_one() >= max_count:
            seconds_until_reset = ceil((day_start + timedelta(days=1) - now).total_seconds())
            raise ApiError(
                HTTPStatus.TOO_MANY_REQUESTS,
                code="report_limit_reached",
                message=f"the limit for one UTC day is {max_count} {unit}",
                headers={"Retry-After": str(seconds_until_reset)},
            )

    check_limit(
        MAX_REPORTS_PER_INSTALL,
        "reports per install",
        (ReportRecord.install_id == install_id) & (ReportRecord.status != ReportStatus.FAILED),
    )
    check_limit(
        MAX_ATTEMPTS_PER_SUBSCRIPTION,
        "attempts per subscription",
        ReportRecord.subscription_id == subscription_id,
    )
