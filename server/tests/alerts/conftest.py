import uuid
from dataclasses import replace

import pytest
from sqlalchemy import select

from tests.alerts.fake_provider import run_fake_provider, write_certificate
from tests.alerts.fake_sender import FakePushSender
from watchfloor.alerts.fan_out import insert_alerts
from watchfloor.alerts.schemas import PushProvider
from watchfloor.alerts.tasks import queue_alerts, send_pushes
from watchfloor.enums import Region, Threat


@pytest.fixture
def sender():
    return FakePushSender()


@pytest.fixture
def dependencies(dependencies, sender):
    """Use the real senders if the settings configure any, and otherwise the fake."""
    push_senders = dependencies.push_senders or dict.fromkeys(PushProvider, sender)
    return replace(dependencies, push_senders=push_senders)


@pytest.fixture
def fake_provider(tmp_path, monkeypatch):
    certificate_path = write_certificate(tmp_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with run_fake_provider(certificate_path) as server:
        yield server


@pytest.fixture
def register_install(client):
    def register_install(token="aa", *, provider="apns", install_id=None, **preferences):
        """Return the install's headers. By default, equal tokens belong to the same install."""
        headers = {"X-Install-Id": install_id or str(uuid.uuid5(uuid.NAMESPACE_OID, token))}
        defaults = {"enabled": True, "threshold": "all", "regions": list(Region), "priority": False}
        for path, body in [
            ("/alerts/token", {"provider": provider, "token": token}),
            ("/alerts/preferences", defaults | preferences),
        ]:
            assert client.put(path, json=body, headers=headers).status_code == 204
        return headers

    return register_install


@pytest.fixture
def queue_item(context, create_item):
    def queue_item(**columns):
        item = create_item(**{"threat": Threat.CRITICAL, "region": Region.EUROPE} | columns)
        with context.database.begin_write() as session:
            insert_alerts(session, [item], now=context.get_time())
        queue_alerts(context)

    return queue_item


@pytest.fixture
def push_item(context, queue_item):
    def push_item(**columns):
        queue_item(**columns)
        send_pushes(context)

    return push_item


@pytest.fixture
def send_pushes_after(context, clock):
    def send_pushes_after(**duration):
        clock.advance_time(**duration)
        send_pushes(context)

    return send_pushes_after


@pytest.fixture
def list_values(database):
    def list_values(column):
        with database.begin_read() as session:
            return session.scalars(select(column).order_by(column)).all()

    return list_values
