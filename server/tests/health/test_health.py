from fastapi.testclient import TestClient

from watchfloor.app import create_app
from watchfloor.settings import Settings


def test_health_reports_the_age_of_the_last_ingestion(client, create_source, clock):
    create_source(last_success_at=clock.now)
    clock.advance_time(seconds=90)

    assert client.get("/health").json() == {
        "database": "ok",
        "lastIngestionAt": "2027-01-09T12:00:00Z",
        "lastIngestionAgeSeconds": 90,
    }


def test_unmigrated_database_answers_503(tmp_path, dependencies):
    app = create_app(Settings(database_url=f"sqlite:///{tmp_path}/empty.db"), dependencies)

    with TestClient(app) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
