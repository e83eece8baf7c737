"""Creates, reads and expires situation reports."""

from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from watchfloor.api.errors import ApiError, NotFoundError
from watchfloor.enums import Region
from watchfloor.news.schemas import NewsQuery
from watchfloor.news.service import list_news
from watchfloor.reports.models import ReportRecord
from watchfloor.reports.quota import check_quota
from watchfloor.reports.schemas import ReportStatus, SituationReport

MAX_SOURCE_COUNT = 20
RETENTION_PERIOD = timedelta(days=30)


def insert_report(
    session: Session,
    *,
    install_id: str,
    subscription_id: int,
    region: Region,
    model: str,
    now: datetime,
) -> SituationReport:
    sources = list_news(session, NewsQuery(region=region, limit=MAX_SOURCE_COUNT)).items
    if not sources:
        raise ApiError(
            HTTPStatus.CONFLICT, code="region_empty", message=f"region {region} has no news items"
        )
    check_quota(session, install_id=install_id, subscription_id=subscription_id, now=now)
    record = ReportRecord(
        id=str(uuid4()),
        install_id=install_id,
        subscription_id=subscription_id,
        region=region,
        status=ReportStatus.PENDING,
        model=model,
        created_at=now,
        sources=[source.model_dump(mode="json") for source in sources],
        sections=[],
    )
    session.add(record)
    return SituationReport.model_validate(record)


def load_report(session: Session, *, report_id: str, install_id: str) -> SituationReport:
    """Raise the same 404 for another install's report as for an unknown report_id."""
    record = session.get(ReportRecord, report_id)
    if record is None or record.install_id != install_id:
        raise NotFoundError(f"no report has the id {report_id}")
    return SituationReport.model_validate(record)


def delete_expired_reports(session: Session, *, now: datetime) -> None:
    session.execute(delete(ReportRecord).where(ReportRecord.created_at < now - RETENTION_PERIOD))
