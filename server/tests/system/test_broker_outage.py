"""Stops a Redis server of the test's own. The default SQLite broker has no server to stop."""

import shutil
import subprocess

import pytest

from tests.support.ports import LOOPBACK_HOST, find_free_port
from tests.system.services import consume_tasks, schedule_tasks

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="requires redis-server")


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def setting_overrides(redis_port):
    return {"broker_url": f"redis://{LOOPBACK_HOST}:{redis_port}"}


@pytest.fixture
def start_redis(redis_port, tmp_path):
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""]
    servers = []

    def start_redis():
        servers.append(subprocess.Popen(command, cwd=tmp_path, stdout=subprocess.DEVNULL))
        return servers[-1]

    yield start_redis
    for server in servers:
        server.kill()
        server.wait()


def test_work_that_arrives_during_an_outage_finishes_after_it(
    start_redis,
    start_process,
    start_api,
    publish_feed,
    list_titles,
    wait_until,
    wait_for_log,
    pro_client,
    clock,
):
    redis = start_redis()
    publish_feed("Japan holds an election")
    start_process(consume_tasks)
    start_process(schedule_tasks)
    _, http_client = start_api()
    wait_until(list_titles)

    redis.kill()
    redis.wait()
    report_id = http_client.post("/reports", json={"region": "asia"}).json()["id"]
    publish_feed("Japan holds an election", "Talks resume")
    clock.advance_time(minutes=2)
    wait_for_log("task_message_dropped")
    start_redis()

    wait_until(lambda: pro_client.get(f"/reports/{report_id}").json()["status"] == "ready")
    wait_until(lambda: "Talks resume" in list_titles())
    assert list_titles() == ["Japan holds an election", "Talks resume"]


def test_processes_that_start_during_an_outage_wait_for_the_broker(
    start_redis, start_process, publish_feed, list_titles, wait_until, wait_for_log
):
    publish_feed("Talks resume")
    start_process(consume_tasks)
    start_process(schedule_tasks)
    wait_for_log("Cannot connect")
    wait_for_log("broker_unavailable")

    start_redis()

    wait_until(list_titles)
    assert list_titles() == ["Talks resume"]
