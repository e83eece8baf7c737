from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.database import Base
from watchfloor.enums import Region


class QuakeRecord(Base):
    __tablename__ = "quakes"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    magnitude: Mapped[float]
    occurred_at: Mapped[datetime]
    longitude: Mapped[float]
    latitude: Mapped[float]
    depth_km: Mapped[float | None]
    event_type: Mapped[str]
    region: Mapped[Region | None]
