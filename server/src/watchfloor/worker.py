"""The Celery application: every background task and its schedule."""

from collections.abc import Callable
from datetime import timedelta

import structlog
from celery import Celery

from watchfloor.alerts.tasks import prune_alerts, queue_alerts, send_pushes
from watchfloor.billing.tasks import recheck_play_subscriptions
from watchfloor.broker import create_celery_client, delete_consumed_messages, get_task_name
from watchfloor.context import Context
from watchfloor.dependencies import Dependencies
from watchfloor.ingestion.tasks import poll_sources
from watchfloor.news.tasks import prune_news
from watchfloor.quakes.tasks import refresh_quakes
from watchfloor.reports.tasks import generate_reports, prune_reports
from watchfloor.settings import Settings
from watchfloor.streams.tasks import probe_streams
from watchfloor.tension.tasks import refresh_tension

DEFAULT_THREAD_COUNT = 16

logger = structlog.get_logger()


def prune_broker(context: Context) -> None:
    delete_consumed_messages(context.settings.broker_url)


# Context.enqueue_task can start a task early. Runs can overlap and repeat, so a task is idempotent.
TASK_INTERVALS: dict[Callable[[Context], None], timedelta] = {
    poll_sources: timedelta(seconds=5),
    refresh_quakes: timedelta(minutes=2),
    probe_streams: timedelta(seconds=15),
    prune_news: timedelta(hours=1),
    refresh_tension: timedelta(minutes=1),
    generate_reports: timedelta(seconds=5),
    prune_reports: timedelta(hours=1),
    queue_alerts: timedelta(seconds=5),
    send_pushes: timedelta(seconds=5),
    prune_alerts: timedelta(hours=1),
    prune_broker: timedelta(minutes=10),
    recheck_play_subscriptions: timedelta(minutes=1),
}


def create_celery_app(settings: Settings, dependencies: Dependencies) -> Celery:
    context = Context(settings, dependencies)
    celery = create_celery_client(settings.broker_url)
    for task in TASK_INTERVALS:
        _register_task(celery, task, context)
    celery.conf.beat_schedule = {
        get_task_name(task): {
            "task": get_task_name(task),
            "schedule": interval,
            # A worker that was down skips the backlog and runs only the newest message.
            "options": {"expires": interval.total_seconds()},
        }
        for task, interval in TASK_INTERVALS.items()
    }
    return celery


def run_worker(celery: Celery, *, thread_count: int = DEFAULT_THREAD_COUNT) -> None:
    celery.worker_main(["--quiet", "worker", "--pool=threads", f"--concurrency={thread_count}"])


def run_scheduler(celery: Celery) -> None:
    """Send every periodic task once, since beat waits a full interval first, then run beat."""
    with celery.connection_for_write() as connection:
        connection.ensure_connection(
            lambda error, _delay: logger.warning("broker_unavailable", error=type(error).__name__)
        )
    for name in celery.conf.beat_schedule:
        celery.send_task(name)
    celery.start(["--quiet", "beat", "--scheduler=celery.beat:Scheduler"])


def _register_task(celery: Celery, task: Callable[[Context], None], context: Context) -> None:
    @celery.task(name=get_task_name(task), shared=False)
    def run_task() -> None:
        task(context)
