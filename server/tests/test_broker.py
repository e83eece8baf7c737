import queue
import sqlite3
from contextlib import closing
from datetime import timedelta

import pytest
from celery.contrib.testing.worker import start_worker

from watchfloor.broker import (
    CeleryTaskQueue,
    create_celery_client,
    get_task_name,
    prepare_broker,
)
from watchfloor.worker import TASK_INTERVALS, create_celery_app, prune_broker


@pytest.fixture
def celery(settings):
    prepare_broker(settings.broker_url)
    return create_celery_client(settings.broker_url)


def test_worker_runs_a_sent_task_with_its_context(settings, dependencies, monkeypatch):
    calls = queue.Queue()

    def record_call(context):
        calls.put(context.get_time().isoformat())

    monkeypatch.setitem(TASK_INTERVALS, record_call, timedelta(hours=1))
    prepare_broker(settings.broker_url)

    CeleryTaskQueue(settings.broker_url).send_task(get_task_name(record_call))

    with start_worker(create_celery_app(settings, dependencies), perform_ping_check=False):
        assert calls.get(timeout=30) == "2027-01-09T12:00:00+00:00"


def test_unavailable_broker_drops_the_message_without_raising(tmp_path, monkeypatch):
    events = queue.Queue()
    monkeypatch.setattr("watchfloor.broker.logger.warning", lambda event, **_: events.put(event))

    CeleryTaskQueue(f"sqla+sqlite:///{tmp_path}/missing/broker.db").send_task("task")

    assert events.get(timeout=30) == "task_message_dropped"


def test_sql_transport_polls_ten_times_a_second(celery):
    with celery.connection_for_read() as connection:
        assert connection.transport.polling_interval == 0.1


def test_pruning_deletes_only_consumed_messages(celery, context, tmp_path):
    celery.send_task("consumed")
    celery.send_task("pending")
    with celery.connection_for_read() as connection:
        connection.SimpleQueue("celery").get_nowait().ack()

    prune_broker(context)

    with closing(sqlite3.connect(tmp_path / "broker.db")) as connection:
        assert connection.execute("SELECT visible FROM kombu_message").fetchall() == [(1,)]
