from datetime import datetime

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.billing.models import SubscriptionRecord
from watchfloor.database import Base
from watchfloor.enums import Region
from watchfloor.reports.schemas import ReportStatus


class ReportRecord(Base):
    """A situation report. While it is pending, the row is also its durable job."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "install_id", "created_at"),
        Index(None, "subscription_id", "created_at"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    install_id: Mapped[str]
    subscription_id: Mapped[int] = mapped_column(
        ForeignKey(SubscriptionRecord.id, ondelete="CASCADE")
    )
    region: Mapped[Region]
    status: Mapped[ReportStatus]
    model: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
    lease_expires_at: Mapped[datetime | None]
    # Copies, because a news item can be edited or deleted after the report has cited it.
    sources: Mapped[list[dict[str, object]]] = mapped_column(JSON)
    sections: Mapped[list[dict[str, object]]] = mapped_column(JSON)
