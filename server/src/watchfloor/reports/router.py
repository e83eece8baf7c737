from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import APIRouter, Depends, FastAPI, Path

from watchfloor.api.errors import ApiError
from watchfloor.api.injection import ContextDependency, InstallId
from watchfloor.billing.access import ProSubscriptionId, require_pro
from watchfloor.reports.jobs import fail_overdue_reports, is_overdue
from watchfloor.reports.schemas import ReportRequest, SituationReport
from watchfloor.reports.service import insert_report, load_report
from watchfloor.reports.tasks import generate_reports

DISABLED_MESSAGE = "reports are off because REPORT_MODEL_URL is not set"

logger = structlog.get_logger()


@asynccontextmanager
async def _warn_if_disabled(app: FastAPI) -> AsyncIterator[None]:
    if app.state.context.dependencies.chat_client is None:
        logger.warning("reports_disabled", reason=DISABLED_MESSAGE)
    yield


router = APIRouter(
    tags=["reports"], dependencies=[Depends(require_pro)], lifespan=_warn_if_disabled
)


@router.post("/reports", status_code=HTTPStatus.ACCEPTED)
def create_report(
    request: ReportRequest,
    context: ContextDependency,
    install_id: InstallId,
    subscription_id: ProSubscriptionId,
) -> SituationReport:
    """Start a report on the region's 20 newest items. Get it until it is no longer pending."""
    chat_client = context.dependencies.chat_client
    if chat_client is None:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, code="reports_disabled", message=DISABLED_MESSAGE
        )
    with context.database.begin_write() as session:
        report = insert_report(
            session,
            install_id=install_id,
            subscription_id=subscription_id,
            region=request.region,
            model=chat_client.model,
            now=context.get_time(),
        )
    context.enqueue_task(generate_reports)
    return report


@router.get("/reports/{id}")
def get_report(
    report_id: Annotated[UUID, Path(alias="id")], context: ContextDependency, install_id: InstallId
) -> SituationReport:
    now = context.get_time()
    with context.database.begin_read() as session:
        report = load_report(session, report_id=str(report_id), install_id=install_id)
    if not is_overdue(report, now=now):
        return report
    with context.database.begin_write() as session:
        fail_overdue_reports(session, now=now)
        return load_report(session, report_id=report.id, install_id=install_id)
