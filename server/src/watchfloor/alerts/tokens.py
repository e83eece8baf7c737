"""Stores device push tokens. A token belongs to the install that registered it last."""

from datetime import datetime

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from watchfloor.alerts.models import PushTokenRecord
from watchfloor.alerts.schemas import PushToken
from watchfloor.database import acquire_transaction_lock


def replace_token(
    session: Session, *, install_id: str, push_token: PushToken, now: datetime
) -> None:
    # An upsert resolves a conflict on one unique column, and this table has two.
    acquire_transaction_lock(session, PushTokenRecord.__tablename__)
    session.execute(
        delete(PushTokenRecord).where(
            (PushTokenRecord.install_id == install_id) | (PushTokenRecord.token == push_token.token)
        )
    )
    session.add(
        PushTokenRecord(
            install_id=install_id,
            provider=push_token.provider,
            token=push_token.token,
            registered_at=now,
            is_disabled=False,
        )
    )


def disable_token(session: Session, token: str) -> None:
    """Stop using token until the app registers it again."""
    session.execute(
        update(PushTokenRecord).where(PushTokenRecord.token == token).values(is_disabled=True)
    )


def delete_token(session: Session, token: str, *, unregistered_at: datetime) -> None:
    """Delete token, unless the app registered it again after unregistered_at."""
    session.execute(
        delete(PushTokenRecord).where(
            PushTokenRecord.token == token, PushTokenRecord.registered_at <= unregistered_at
        )
    )
