import os
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import exists, or_, select

from tests.support.databases import POSTGRESQL_URL
from tests.system.services import consume_tasks
from tests.system.upstream import MODEL_PATH
from watchfloor.alerts.models import AlertRecord, DeliveryRecord, DeliveryStatus
from watchfloor.alerts.tasks import queue_alerts, send_pushes
from watchfloor.broker import create_celery_client, get_task_name
from watchfloor.enums import Region
from watchfloor.ingestion.tasks import poll_sources
from watchfloor.reports.models import ReportRecord
from watchfloor.reports.schemas import ReportStatus
from watchfloor.sources.models import SourceRecord

BROKER_URL = os.environ.get("TEST_BROKER_URL")

pytestmark = pytest.mark.skipif(
    not (POSTGRESQL_URL and BROKER_URL), reason="requires TEST_DATABASE_URL and TEST_BROKER_URL"
)


@pytest.fixture
def setting_overrides():
    return {"broker_url": BROKER_URL}


@pytest.fixture
def finish_jobs(database, clock, wait_until):
    """Wait until no job is left, and resend the tasks meanwhile so that the workers compete."""
    celery = create_celery_client(BROKER_URL)
    has_job = or_(
        exists().where(SourceRecord.next_poll_at <= clock.now),
        exists().where(AlertRecord.queued_at.is_(None)),
        exists().where(DeliveryRecord.status == DeliveryStatus.PENDING),
        exists().where(ReportRecord.status == ReportStatus.PENDING),
    )

    def resend_tasks_and_check():
        for task in (poll_sources, queue_alerts, send_pushes):
            celery.send_task(get_task_name(task))
        with database.begin_read() as session:
            return not session.scalar(select(has_job))

    return lambda: wait_until(resend_tasks_and_check)


def test_two_apis_and_two_workers_do_each_job_once(
    start_api,
    start_process,
    publish_feed,
    register_device,
    create_item,
    grant_pro,
    install_id,
    finish_jobs,
    list_titles,
    log_path,
    upstream,
):
    grant_pro(install_id)
    create_item(title="Ports reopen", region=Region.ASIA)
    for token in ("aa", "bb", "cc"):
        register_device(token)
    for index in range(8):
        publish_feed("Russia invades Estonia", "Talks resume", source_id=f"source-{index}")
    for _ in range(2):
        start_process(consume_tasks)
    http_clients = [http_client for _, http_client in (start_api(), start_api())]

    def request_report(http_client):
        return http_client.post("/reports", json={"region": "asia"}).status_code

    with ThreadPoolExecutor(40) as executor:
        status_counts = Counter(executor.map(request_report, http_clients * 20))
    finish_jobs()

    assert status_counts == {202: 20, 429: 20}
    assert upstream.count_requests(MODEL_PATH) == 20
    assert upstream.count_requests("/source-") == 8
    assert list_titles() == ["Ports reopen", "Russia invades Estonia", "Talks resume"]
    assert [token for token, _ in upstream.list_pushes()] == ["aa", "bb", "cc"]
    assert '"level": "error"' not in log_path.read_text()
