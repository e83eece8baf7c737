import threading
from datetime import timedelta

import structlog

from watchfloor.context import Context
from watchfloor.reports.chat_client import ChatClient, GenerationError
from watchfloor.reports.jobs import claim_next_report, finish_report
from watchfloor.reports.prompt import REPLY_SCHEMA, SYSTEM_PROMPT, build_user_prompt
from watchfloor.reports.reply import parse_reply
from watchfloor.reports.schemas import ReportSection, SituationReport
from watchfloor.reports.service import delete_expired_reports

LEASE_MARGIN_SECONDS = 10
# Half of a worker's default threads, so that a slow model cannot block ingestion and alerts.
MAX_CONCURRENT_REPORTS = 8

logger = structlog.get_logger()
_generation_semaphore = threading.BoundedSemaphore(MAX_CONCURRENT_REPORTS)


def generate_reports(context: Context) -> None:
    """Generate pending reports until none is left. The periodic run recovers interrupted ones."""
    chat_client = context.dependencies.chat_client
    if chat_client is None or not _generation_semaphore.acquire(blocking=False):
        return
    lease_duration = timedelta(seconds=chat_client.timeout_seconds + LEASE_MARGIN_SECONDS)
    try:
        while report := _claim_report(context, lease_duration):
            sections = _generate_sections(chat_client, report)
            with context.database.begin_write() as session:
                finish_report(session, report_id=report.id, sections=sections)
    finally:
        _generation_semaphore.release()


def prune_reports(context: Context) -> None:
    with context.database.begin_write() as session:
        delete_expired_reports(session, now=context.get_time())


def _claim_report(context: Context, lease_duration: timedelta) -> SituationReport | None:
    with context.database.begin_write() as session:
        return claim_next_report(session, now=context.get_time(), lease_duration=lease_duration)


def _generate_sections(chat_client: ChatClient, report: SituationReport) -> list[ReportSection]:
    """Return an empty list if the model gives no usable reply."""
    try:
        content = chat_client.request_json(
            system_prompt=SYSTEM_PROMPT,
            user_prompt=build_user_prompt(report.region, report.sources),
            schema=REPLY_SCHEMA,
        )
        return parse_reply(content, source_count=len(report.sources))
    except GenerationError as error:
        logger.warning("report_failed", report_id=report.id, error=str(error))
        return []
