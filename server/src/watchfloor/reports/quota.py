"""The daily limits. They count report rows, so no counter needs a refund when a report fails."""

from datetime import UTC, datetime, time, timedelta
from http import HTTPStatus
from math import ceil

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from watchfloor.api.errors import ApiError
from watchfloor.database import acquire_transaction_lock
from watchfloor.reports.jobs import fail_overdue_reports
from watchfloor.reports.models import ReportRecord
from watchfloor.reports.schemas import ReportStatus

MAX_REPORTS_PER_INSTALL = 20
MAX_ATTEMPTS_PER_SUBSCRIPTION = 100


class ReportLimitError(ApiError):
    def __init__(self, limit_description: str, retry_after: timedelta) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            code="report_limit_reached",
            message=f"the limit for one UTC day is {limit_description}",
            headers={"Retry-After": str(ceil(retry_after.total_seconds()))},
        )


def check_quota(session: Session, *, install_id: str, subscription_id: int, now: datetime) -> None:
    """Raise 429 at either limit. Insert the report in the same transaction, which holds a lock."""
    acquire_transaction_lock(session, "report_quota")
    fail_overdue_reports(session, now=now)
    day_start = datetime.combine(now.date(), time.min, UTC)
    time_until_reset = day_start + timedelta(days=1) - now
    daily_count = select(func.count()).where(ReportRecord.created_at >= day_start)

    report_count = daily_count.where(
        ReportRecord.install_id == install_id, ReportRecord.status != ReportStatus.FAILED
    )
    if session.scalars(report_count).one() >= MAX_REPORTS_PER_INSTALL:
        raise ReportLimitError(f"{MAX_REPORTS_PER_INSTALL} reports per install", time_until_reset)

    attempt_count = daily_count.where(ReportRecord.subscription_id == subscription_id)
    if session.scalars(attempt_count).one() >= MAX_ATTEMPTS_PER_SUBSCRIPTION:
        raise ReportLimitError(
            f"{MAX_ATTEMPTS_PER_SUBSCRIPTION} attempts per subscription", time_until_reset
        )
