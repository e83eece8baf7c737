from dataclasses import replace

import httpx
import pytest
from pydantic import SecretStr

from tests.reports.fake_model import FakeModel
from watchfloor.enums import Region


@pytest.fixture
def model():
    return FakeModel()


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def settings(settings, setting_overrides):
    model_settings = {
        "report_model_url": "https://model.example/v1",
        "report_model_name": "analyst-8b",
        "report_model_api_key": SecretStr("test-key"),
    }
    return settings.model_copy(update=model_settings | setting_overrides)


@pytest.fixture
def dependencies(dependencies, model):
    if dependencies.chat_client is None:
        return dependencies
    transport = httpx.MockTransport(model.handle_request)
    return replace(dependencies, chat_client=replace(dependencies.chat_client, transport=transport))


@pytest.fixture
def request_report(pro_client, create_item, install_id):
    """POST /reports as a Pro install. Asia has one item."""
    create_item(region=Region.ASIA)

    def request_report(region="asia", *, install_id=install_id):
        headers = {"X-Install-Id": install_id}
        return pro_client.post("/reports", json={"region": region}, headers=headers)

    return request_report


@pytest.fixture
def get_report(request_report, pro_client):
    """Request one report, and return a function that gets its current state."""
    report_id = request_report().json()["id"]
    return lambda **options: pro_client.get(f"/reports/{report_id}", **options).json()
