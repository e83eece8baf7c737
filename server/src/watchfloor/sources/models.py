from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.database import Base
from watchfloor.enums import Ownership, Region
from watchfloor.sources.schemas import SourceStatus


class SourceRecord(Base):
    """A news feed and its polling state."""

    __tablename__ = "sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    publisher: Mapped[str]
    ownership: Mapped[Ownership]
    # None for a source with worldwide coverage.
    region: Mapped[Region | None]
    url: Mapped[str]
    host: Mapped[str]
    # A source that leaves the catalog is disabled, because its items still refer to it.
    is_enabled: Mapped[bool] = mapped_column(default=True)
    # True if the source belongs to a list that replaced the built-in catalog.
    is_custom: Mapped[bool] = mapped_column(default=False)

    # The target of a permanent redirect from url.
    redirect_url: Mapped[str | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    # None after HTTP 410, which ends polling.
    next_poll_at: Mapped[datetime | None]
    lease_expires_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    # Consecutive failures; a success resets it.
    failure_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]

    @property
    def status(self) -> SourceStatus:
        if self.next_poll_at is None:
            return SourceStatus.GONE
        if self.failure_count > 0:
            return SourceStatus.FAILING
        return SourceStatus.HEALTHY if self.last_success_at else SourceStatus.PENDING
