import pytest

from tests.system.services import consume_tasks, schedule_tasks
from tests.system.upstream import MODEL_PATH, PUSH_PATH
from watchfloor.enums import Region


@pytest.fixture
def crash_worker_during(start_process, wait_until, upstream, clock):
    def crash_worker_during(path):
        """SIGKILL the worker while it awaits path, then restart it after its leases expire."""
        upstream.blocked_paths.add(path)
        processes = [start_process(consume_tasks), start_process(schedule_tasks)]
        wait_until(lambda: upstream.count_requests(path))
        for process in processes:
            process.kill()
            process.join()
        upstream.blocked_paths.clear()
        clock.advance_time(minutes=2)
        start_process(consume_tasks)
        start_process(schedule_tasks)

    return crash_worker_during


def test_interrupted_poll_stores_each_item_once(
    publish_feed, crash_worker_during, wait_until, list_titles
):
    publish_feed("Ports reopen", "Talks resume")

    crash_worker_during("/wire")

    wait_until(list_titles)
    assert list_titles() == ["Ports reopen", "Talks resume"]


def test_interrupted_report_becomes_ready(pro_client, create_item, crash_worker_during, wait_until):
    create_item(region=Region.ASIA)
    report_id = pro_client.post("/reports", json={"region": "asia"}).json()["id"]

    def get_status():
        return pro_client.get(f"/reports/{report_id}").json()["status"]

    crash_worker_during(MODEL_PATH)

    wait_until(lambda: get_status() != "pending")
    assert get_status() == "ready"


def test_interrupted_fan_out_resends_only_the_unconfirmed_push_with_its_collapse_id(
    register_device, grant_pro, publish_feed, crash_worker_during, wait_until, upstream, client
):
    # The push of a Pro install is sent and recorded in an earlier batch.
    grant_pro(register_device("aa"))
    headers = {"X-Install-Id": register_device("bb")}
    publish_feed("Russia invades Estonia")

    crash_worker_during(f"{PUSH_PATH}bb")

    wait_until(lambda: client.get("/alerts/history", headers=headers).json()["alerts"])
    [item] = client.get("/news").json()["items"]
    assert upstream.list_pushes() == [("aa", item["id"]), ("bb", item["id"]), ("bb", item["id"])]
