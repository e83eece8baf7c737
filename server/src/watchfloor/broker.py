"""The Celery broker: its configuration, and publishing that cannot delay the caller."""

import queue
import threading
from collections.abc import Callable
from contextlib import closing
from typing import Protocol

import structlog
from celery import Celery
from kombu.transport.sqlalchemy import Transport as SqlTransport
from sqlalchemy import text

from watchfloor.database import Database

SQL_BROKER_PREFIX = "sqla+"
MAX_UNSENT_MESSAGES = 1000

logger = structlog.get_logger()

# broker_transport_options cannot set this: the SQL transport passes them on to create_engine.
SqlTransport.polling_interval = 0.1


class TaskQueue(Protocol):
    def send_task(self, name: str) -> None: ...


class CeleryTaskQueue:
    """Publishes from a background thread, and drops messages while the broker is unavailable."""

    def __init__(self, broker_url: str) -> None:
        self._celery = create_celery_client(broker_url)
        self._task_names: queue.Queue[str] = queue.Queue(MAX_UNSENT_MESSAGES)
        self._publisher = threading.Thread(target=self._publish_messages, daemon=True)
        self._start_lock = threading.Lock()

    def send_task(self, name: str) -> None:
        with self._start_lock:
            if not self._publisher.is_alive():
                self._publisher.start()
        try:
            self._task_names.put_nowait(name)
        except queue.Full:
            logger.warning("task_message_dropped", task=name, error="queue.Full")

    def _publish_messages(self) -> None:
        while True:
            name = self._task_names.get()
            try:
                self._celery.send_task(name)
            except Exception as error:  # Each transport raises its own driver's exceptions.
                logger.warning("task_message_dropped", task=name, error=type(error).__name__)


def get_task_name(task: Callable[..., None]) -> str:
    return f"{task.__module__}.{task.__name__}"


def create_celery_client(broker_url: str) -> Celery:
    celery = Celery("watchfloor", broker=broker_url, set_as_current=False)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        # With a prefetch limit, the thread pool stalls on the SQL transport.
        worker_prefetch_multiplier=0,
        worker_redirect_stdouts=False,
    )
    return celery


def prepare_broker(broker_url: str) -> None:
    """Create a SQL broker's tables and queue, which processes that start together would race on."""
    if not broker_url.startswith(SQL_BROKER_PREFIX):
        return
    # The first connection creates a SQLite file and switches it to WAL mode.
    with _open_broker_database(broker_url) as database:
        database.write_engine.connect().close()
    celery = create_celery_client(broker_url)
    with celery.connection_for_write() as connection:
        connection.SimpleQueue(celery.conf.task_default_queue).close()


def delete_consumed_messages(broker_url: str) -> None:
    """Delete the messages that a SQL broker has delivered; the transport only hides them."""
    if not broker_url.startswith(SQL_BROKER_PREFIX):
        return
    with _open_broker_database(broker_url) as database, database.begin_write() as session:
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def _open_broker_database(broker_url: str) -> closing[Database]:
    return closing(Database(broker_url.removeprefix(SQL_BROKER_PREFIX)))
