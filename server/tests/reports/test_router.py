from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from structlog.testing import capture_logs

from watchfloor.enums import Region
from watchfloor.settings import Settings

without_model_url = pytest.mark.parametrize("setting_overrides", [{"report_model_url": None}])


def test_new_report_is_pending(request_report):
    response = request_report()

    assert (response.status_code, response.json()["status"]) == (202, "pending")


def test_report_uses_the_20_newest_items_of_the_region(request_report, create_item, clock):
    for age in range(21):
        published_at = clock.now - timedelta(minutes=age)
        create_item(id=f"age-{age}", region=Region.EUROPE, published_at=published_at)

    report = request_report("europe").json()

    assert report["sourceIds"] == [f"age-{age}" for age in range(20)]


def test_ready_report_has_a_four_section_body(get_report, task_queue, context):
    task_queue.run_tasks(context)

    report = get_report()

    assert (report["status"], report["model"]) == ("ready", "analyst-8b")
    assert report["body"] == (
        "Summary\n- The port closed [1].\n\n"
        "Key actors\n- Oman is mediating [1].\n\n"
        "Risks\n- Fuel may run short [1].\n\n"
        "Outlook\n- Delays are likely [1]."
    )


def test_region_without_items_is_refused(request_report):
    assert request_report("africa").json() == {
        "code": "region_empty",
        "message": "region africa has no news items",
    }


def test_free_install_cannot_request_a_report(client):
    assert client.post("/reports", json={"region": "asia"}).status_code == 403


def test_free_install_cannot_read_a_report(client):
    assert client.get(f"/reports/{uuid4()}").status_code == 403


def test_other_install_of_the_subscription_cannot_read_a_report(get_report, grant_pro, install_id):
    other_install_id = str(uuid4())
    grant_pro(other_install_id, store_id=install_id)

    assert get_report(headers={"X-Install-Id": other_install_id})["code"] == "not_found"


@without_model_url
def test_request_without_a_model_url_names_the_setting(request_report):
    assert request_report().json() == {
        "code": "reports_disabled",
        "message": "reports are off because REPORT_MODEL_URL is not set",
    }


@without_model_url
def test_startup_without_a_model_url_logs_a_warning(app):
    with capture_logs() as logs, TestClient(app):
        assert "reports_disabled" in [log["event"] for log in logs]


def test_model_url_requires_a_model_name():
    with pytest.raises(ValueError, match="REPORT_MODEL_NAME is required"):
        Settings(report_model_url="https://model.example/v1")
