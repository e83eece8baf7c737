from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.billing.purchases import Plan, Store
from watchfloor.database import Base


class SubscriptionRecord(Base):
    """The latest state that a store has reported for one subscription."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_id"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    store: Mapped[Store]
    # Apple's environment and originalTransactionId, or Google's purchase token.
    store_id: Mapped[str]
    plan: Mapped[Plan]
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    is_revoked: Mapped[bool] = mapped_column(default=False)
    reported_at: Mapped[datetime]

    # None until the store has reported renewal information.
    will_renew: Mapped[bool | None]
    grace_expires_at: Mapped[datetime | None]
    renewal_reported_at: Mapped[datetime | None]

    # Google Play only.
    replaced_store_id: Mapped[str | None] = mapped_column(index=True)
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def access_expires_at(self) -> datetime:
        return max(self.expires_at, self.grace_expires_at or self.expires_at)


class SubscriptionInstallRecord(Base):
    """Links an install to the subscription whose receipt it submitted."""

    __tablename__ = "subscription_installs"

    install_id: Mapped[str] = mapped_column(primary_key=True)
    subscription_id: Mapped[int] = mapped_column(ForeignKey(SubscriptionRecord.id), index=True)
    linked_at: Mapped[datetime]
