from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.database import Base
from watchfloor.live.schemas import Resource


class ResourceVersionRecord(Base):
    __tablename__ = "resource_versions"

    resource: Mapped[Resource] = mapped_column(primary_key=True)
    version: Mapped[int]
