import itertools
import json

import pytest
from pydantic import SecretStr
from sqlalchemy import text

from dev.config import ADMIN_TOKEN
from tests.system.services import consume_tasks, schedule_tasks
from tests.system.upstream import MODEL_PATH, PUSH_PATH, Response
from watchfloor.billing.purchases import Store

PUSH_TOKEN = "c0ffee" * 10
MODEL_KEY = "private-model-key"
RECEIPT = {
    "subscriptionId": "private-receipt",
    "productId": "app.watchfloor.pro.yearly",
    "purchasedAt": "2027-01-09T00:00:00Z",
    "updatedAt": "2027-01-09T00:00:00Z",
    "expiresAt": "2028-01-09T00:00:00Z",
    "willRenew": True,
}


@pytest.fixture
def database_url(sqlite_url):
    """The test drops a table, and tests share one PostgreSQL schema."""
    return sqlite_url


@pytest.fixture
def setting_overrides():
    return {"report_model_api_key": SecretStr(MODEL_KEY)}


def test_logs_of_failures_are_json_lines_without_private_values(
    start_api,
    start_process,
    register_device,
    publish_feed,
    upstream,
    database,
    wait_for_log,
    log_path,
):
    install_id = register_device(PUSH_TOKEN)
    upstream.responses[PUSH_PATH + PUSH_TOKEN] = Response([PUSH_TOKEN.encode()], status_code=500)
    upstream.responses[MODEL_PATH] = Response([MODEL_KEY.encode()], status_code=401)
    publish_feed("Russia invades Estonia")
    start_process(consume_tasks)
    start_process(schedule_tasks)
    _, http_client = start_api()
    http_client.headers.update(
        {"X-Install-Id": install_id, "Authorization": f"Bearer {ADMIN_TOKEN}"}
    )

    for store, receipt in itertools.product(Store, ["private-receipt", json.dumps(RECEIPT)]):
        http_client.post("/billing/purchases", json={"store": store, "receipt": receipt})
    wait_for_log("receipt_rejected")
    wait_for_log("pushes_failed")
    http_client.get("/news", params={"q": "private-search"})
    http_client.get("/admin/sources")
    http_client.post("/reports", json={"region": "europe"}).raise_for_status()
    wait_for_log("report_failed")
    with database.begin_write() as session:
        session.execute(text("DROP TABLE push_tokens"))
    http_client.put("/alerts/token", json={"provider": "apns", "token": PUSH_TOKEN})
    wait_for_log("DELETE FROM push_tokens")

    log = log_path.read_text()
    assert [
        value for value in (install_id, PUSH_TOKEN, ADMIN_TOKEN, "private-") if value in log
    ] == []
    for line in log.splitlines():
        assert json.loads(line).keys() >= {"event", "level", "logger", "timestamp"}
