"""Notifies the operator of incidents. It runs in the API, since a stopped worker is one of them."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI

from watchfloor.admin.incidents import claim_incidents, mark_incidents_notified
from watchfloor.admin.mail import send_incident_mail
from watchfloor.context import Context

CHECK_INTERVAL_SECONDS = 60

logger = structlog.get_logger()


@asynccontextmanager
async def run_monitor(app: FastAPI) -> AsyncIterator[None]:
    monitor = asyncio.create_task(_poll_incidents(app.state.context))
    yield
    monitor.cancel()


def notify_operator(context: Context) -> None:
    """Log and mail the new incidents. If the mail raises, a later call retries it."""
    with context.database.begin_write() as session:
        incidents = claim_incidents(session, now=context.get_time())
    if not incidents:
        return
    for incident in incidents:
        logger.error("incident_opened", key=incident.key, title=incident.title)
    if recipient := context.settings.operator_email:
        send_incident_mail(incidents, recipient=recipient, settings=context.settings)
    with context.database.begin_write() as session:
        mark_incidents_notified(session, incidents)


async def _poll_incidents(context: Context) -> None:
    while True:
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        try:
            await asyncio.to_thread(notify_operator, context)
        except Exception:  # The monitor must outlive an outage of the database or the SMTP server.
            logger.exception("incident_notification_failed")
