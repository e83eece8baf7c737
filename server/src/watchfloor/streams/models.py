from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.database import Base
from watchfloor.enums import Ownership
from watchfloor.streams.schemas import StreamKind, StreamStatus


class StreamRecord(Base):
    """A channel or webcam and its probe state."""

    __tablename__ = "streams"

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[StreamKind]
    name: Mapped[str]
    place: Mapped[str]
    country_code: Mapped[str]
    language: Mapped[str | None]
    ownership: Mapped[Ownership | None]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    time_zone: Mapped[str | None]
    credit: Mapped[str | None]
    hls_url: Mapped[str]
    sort_index: Mapped[int]
    # True if the stream belongs to a list that replaced the built-in catalog.
    is_custom: Mapped[bool]

    status: Mapped[StreamStatus]
    next_probe_at: Mapped[datetime]
    # The live_edge of the last playlist that was read; None until the first.
    live_edge: Mapped[str | None]
    # Consecutive failures; a success resets it.
    failure_count: Mapped[int]
    last_error: Mapped[str | None]
