import email.policy
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from fastapi.testclient import TestClient
from fastapi_mail.errors import ConnectionErrors
from pydantic import SecretStr, ValidationError
from sqlalchemy import update

from tests.support.fakes import NOW
from tests.support.ports import LOOPBACK_HOST, find_free_port
from watchfloor.admin.monitor import notify_operator
from watchfloor.alerts.models import CredentialRejectionRecord
from watchfloor.settings import Settings
from watchfloor.sources.models import SourceRecord


class Inbox:
    def __init__(self):
        self.messages = []
        self.has_message = threading.Event()
        self.password = b"secret"

    @property
    def subjects(self):
        return [message["Subject"] for message in self.messages]

    def check_login(self, _server, _session, _envelope, _mechanism, login):
        return AuthResult(success=login == (b"mailer", self.password), handled=False)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        self.has_message.set()
        return "250 OK"


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def settings(settings, inbox):
    server = Controller(
        inbox,
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        ready_timeout=60,
        authenticator=inbox.check_login,
        auth_require_tls=False,
    )
    server.start()
    yield settings.model_copy(
        update={
            "operator_email": "operator@example.com",
            "smtp_host": LOOPBACK_HOST,
            "smtp_port": server.port,
            "smtp_security": "none",
            "smtp_username": "mailer",
            "smtp_password": SecretStr("secret"),
        }
    )
    server.stop()


@pytest.fixture
def check_source(context, create_source):
    """Set columns of the only source, which last succeeded at NOW, and run the monitor once."""
    create_source(last_success_at=NOW)

    def check_source(**columns):
        with context.database.begin_write() as session:
            session.execute(update(SourceRecord).values(id="wire", **columns))
        notify_operator(context)

    return check_source


@pytest.mark.parametrize("last_success_at", [NOW, None])
def test_stall_is_mailed_after_20_minutes(check_source, clock, inbox, last_success_at):
    clock.advance_time(minutes=19)
    check_source(last_success_at=last_success_at)
    assert inbox.subjects == []

    clock.advance_time(minutes=1)
    check_source()

    assert inbox.subjects == ["Watchfloor: Ingestion has stalled"]


def test_api_mails_a_stall_without_any_worker(app, create_source, clock, inbox, monkeypatch):
    monkeypatch.setattr("watchfloor.admin.monitor.CHECK_INTERVAL_SECONDS", 0.01)
    create_source()
    clock.advance_time(hours=1)

    with TestClient(app):
        assert inbox.has_message.wait(timeout=60)

    assert [message["To"] for message in inbox.messages] == ["operator@example.com"]


def test_source_is_mailed_at_its_fifth_failure(check_source, inbox):
    check_source(failure_count=4, last_error="HTTP 500")
    assert inbox.subjects == []

    check_source(failure_count=5)

    assert inbox.messages[0].get_body(["plain"]).get_content().splitlines() == [
        "Source wire is failing",
        "The last poll of https://wire.example/feed failed with: HTTP 500",
    ]


def test_source_that_is_no_longer_polled_is_mailed_at_once(check_source, inbox):
    check_source(failure_count=1, next_poll_at=None)

    assert inbox.subjects == ["Watchfloor: Source wire is gone"]


def test_credential_rejection_is_mailed(check_source, database, inbox):
    with database.begin_write() as session:
        session.add(
            CredentialRejectionRecord(provider="apns", reason="Forbidden", first_rejected_at=NOW)
        )

    check_source()

    assert inbox.subjects == ["Watchfloor: Push provider apns rejects the credentials"]


def test_incident_is_mailed_again_only_after_a_recovery(check_source, clock, inbox):
    check_source(failure_count=5)
    clock.advance_time(days=1)
    check_source(failure_count=9, last_success_at=clock.now)
    assert len(inbox.messages) == 1

    check_source(failure_count=0)
    check_source(failure_count=5)

    assert len(inbox.messages) == 2


def test_source_failures_during_a_stall_are_not_mailed(check_source, clock, inbox):
    clock.advance_time(hours=1)
    check_source()

    check_source(failure_count=5)

    assert inbox.subjects == ["Watchfloor: Ingestion has stalled"]


def test_concurrent_monitors_send_one_mail_for_all_new_incidents(context, create_source, inbox):
    for source_id in ("first", "second"):
        create_source(source_id, failure_count=5, last_success_at=NOW)

    with ThreadPoolExecutor() as executor:
        list(executor.map(notify_operator, [context] * 4))

    assert inbox.subjects == ["Watchfloor: 2 new incidents"]


def test_failed_mail_is_retried_after_five_minutes(check_source, clock, inbox):
    inbox.password = b"changed"
    with pytest.raises(ConnectionErrors):
        check_source(failure_count=5)
    inbox.password = b"secret"

    clock.advance_time(minutes=5)
    check_source()

    assert inbox.subjects == ["Watchfloor: Source wire is failing"]


def test_operator_email_requires_an_smtp_host():
    with pytest.raises(ValidationError, match="SMTP_HOST"):
        Settings(operator_email="operator@example.com")
