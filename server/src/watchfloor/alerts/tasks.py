import asyncio
import threading

import structlog

from watchfloor.alerts.dispatcher import drain_outbox
from watchfloor.alerts.fan_out import queue_next_alert
from watchfloor.alerts.history import delete_expired_alert
from watchfloor.alerts.preferences import delete_orphaned_preferences
from watchfloor.context import Context

logger = structlog.get_logger()
# One dispatcher a process, so that a long fan-out cannot occupy all of the worker's threads.
_dispatcher_lock = threading.Lock()


def queue_alerts(context: Context) -> None:
    """Fan out each new alert in its own transaction. The periodic run recovers lost messages."""
    providers = set(context.dependencies.push_senders)
    while True:
        with context.database.begin_write() as session:
            alert = queue_next_alert(session, providers=providers, now=context.get_time())
        if alert is None:
            return
        logger.info("alert_queued", news_id=alert.item.id, threat=alert.threat)
        context.enqueue_task(send_pushes)


def send_pushes(context: Context) -> None:
    """Send the due pushes. The periodic run sends retries and those whose lease has expired."""
    if not _dispatcher_lock.acquire(blocking=False):
        return
    try:
        asyncio.run(drain_outbox(context))
    finally:
        _dispatcher_lock.release()


def prune_alerts(context: Context) -> None:
    now = context.get_time()
    with context.database.begin_write() as session:
        delete_orphaned_preferences(session, now=now)
    while True:
        with context.database.begin_write() as session:
            if not delete_expired_alert(session, now=now):
                return
