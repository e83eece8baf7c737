"""Records which push providers reject our credentials, for the operator."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from watchfloor.alerts.models import CredentialRejectionRecord
from watchfloor.alerts.push import SendOutcome, SendResult
from watchfloor.alerts.schemas import PushProvider
from watchfloor.database import build_upsert


def update_credential_rejection(
    session: Session, provider: PushProvider, results: Sequence[SendResult], *, now: datetime
) -> None:
    """Open or close the rejection of provider according to the results of one batch."""
    if any(result.outcome is SendOutcome.SENT for result in results):
        session.execute(
            delete(CredentialRejectionRecord).where(CredentialRejectionRecord.provider == provider)
        )
    elif reasons := [result.reason for result in results if result.is_credential_error]:
        session.execute(
            build_upsert(session, CredentialRejectionRecord)
            .values(provider=provider, reason=reasons[0], first_rejected_at=now)
            .on_conflict_do_update(index_elements=["provider"], set_={"reason": reasons[0]})
        )
