from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.database import Base


class IncidentRecord(Base):
    """Exists for as long as its incident lasts, so that the operator is notified once."""

    __tablename__ = "incidents"

    key: Mapped[str] = mapped_column(primary_key=True)
    # None once the operator has been notified.
    next_attempt_at: Mapped[datetime | None]
