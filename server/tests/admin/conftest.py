import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from dev.config import ADMIN_TOKEN
from watchfloor.app import create_app


@pytest.fixture
def admin_client(settings, dependencies):
    """A client of a second application, which shares only the database with that of client."""
    admin_settings = settings.model_copy(update={"admin_token": SecretStr(ADMIN_TOKEN)})
    headers = {"Authorization": f"Bearer {ADMIN_TOKEN}"}
    with TestClient(create_app(admin_settings, dependencies), headers=headers) as client:
        yield client


@pytest.fixture
def upload_file(admin_client):
    return lambda path, content: admin_client.put(path, files={"file": ("upload", content)})
