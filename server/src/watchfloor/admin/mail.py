"""Mail to the operator."""

import asyncio
from collections.abc import Sequence

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, NameEmail

from watchfloor.admin.incidents import Incident
from watchfloor.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


def send_incident_mail(
    incidents: Sequence[Incident], *, recipient: str, settings: Settings
) -> None:
    """Send one plain-text message that lists incidents."""
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.smtp_sender or recipient,
        MAIL_FROM_NAME="Watchfloor",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
        USE_CREDENTIALS=bool(settings.smtp_username),
    )
    summary = incidents[0].title if len(incidents) == 1 else f"{len(incidents)} new incidents"
    message = MessageSchema(
        recipients=[NameEmail("", recipient)],
        subject=f"Watchfloor: {summary}",
        body="\n\n".join(f"{incident.title}\n{incident.detail}" for incident in incidents),
        subtype=MessageType.plain,
    )
    asyncio.run(FastMail(config).send_message(message))
