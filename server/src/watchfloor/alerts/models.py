from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from watchfloor.alerts.schemas import AlertThreshold, PushProvider
from watchfloor.database import Base
from watchfloor.enums import Threat
from watchfloor.news.models import NewsItemRecord, SortKey


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    DISCARDED = "discarded"


class PushTokenRecord(Base):
    __tablename__ = "push_tokens"
    # Stored in install_id order, like alert_preferences, so a fan-out reads both sequentially.
    __table_args__ = ({"sqlite_with_rowid": False},)

    install_id: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[PushProvider]
    token: Mapped[str] = mapped_column(unique=True)
    registered_at: Mapped[datetime]
    # Set when the provider calls the token invalid, which a wrong server setting can also cause.
    is_disabled: Mapped[bool]


class PreferencesRecord(Base):
    """The preferences of an install that has alerts enabled. Other installs have no row."""

    __tablename__ = "alert_preferences"
    __table_args__ = ({"sqlite_with_rowid": False},)

    install_id: Mapped[str] = mapped_column(primary_key=True)
    threshold: Mapped[AlertThreshold]
    # See rules.compute_region_mask.
    region_mask: Mapped[int]
    has_priority: Mapped[bool]
    is_watchlist_only: Mapped[bool]
    updated_at: Mapped[datetime]

    # All None if the install has no quiet hours.
    quiet_time_zone: Mapped[str | None] = mapped_column(index=True)
    quiet_start_minute: Mapped[int | None]
    quiet_duration_minutes: Mapped[int | None]
    quiet_allows_critical: Mapped[bool | None]


class WatchlistEntryRecord(Base):
    __tablename__ = "alert_watchlist_entries"

    install_id: Mapped[str] = mapped_column(
        ForeignKey(PreferencesRecord.install_id, ondelete="CASCADE"), primary_key=True
    )
    entry_index: Mapped[int] = mapped_column(primary_key=True)
    # An upper-case country code, or the case-folded first word of a keyword.
    lookup_key: Mapped[str] = mapped_column(index=True)
    # All normalised words of a keyword; None for a country.
    phrase: Mapped[str | None]


class AlertRecord(Base):
    """A news item to push. While queued_at is None, the row is the durable job of its fan-out."""

    __tablename__ = "alerts"

    id: Mapped[int] = mapped_column(primary_key=True)
    sort_key: Mapped[int] = mapped_column(
        SortKey, ForeignKey(NewsItemRecord.sort_key, ondelete="CASCADE"), index=True
    )
    # A copy, because an edit can reclassify the item after the push.
    threat: Mapped[Threat]
    queued_at: Mapped[datetime | None] = mapped_column(index=True)

    item: Mapped[NewsItemRecord] = relationship()


class DeliveryRecord(Base):
    """The outbox: one push to one install. Sent rows are the install's alert history."""

    __tablename__ = "alert_deliveries"
    # No index starts with install_id, because each fan-out would rewrite all of its pages.
    __table_args__ = (
        Index("ix_alert_deliveries_due", "status", "is_priority", "next_attempt_at", "provider"),
        {"sqlite_with_rowid": False},
    )

    alert_id: Mapped[int] = mapped_column(
        ForeignKey(AlertRecord.id, ondelete="CASCADE"), primary_key=True
    )
    install_id: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[PushProvider]
    is_priority: Mapped[bool]
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # While a worker is sending the push, this is the expiry of its lease.
    next_attempt_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]


class CredentialRejectionRecord(Base):
    """Exists from a provider's rejection of our credentials until it next accepts a push."""

    __tablename__ = "push_credential_rejections"

    provider: Mapped[PushProvider] = mapped_column(primary_key=True)
    reason: Mapped[str]
    first_rejected_at: Mapped[datetime]
