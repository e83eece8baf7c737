from sqlalchemy.orm import Mapped, mapped_column

from watchfloor.database import Base
from watchfloor.features.layers import Layer


class CustomLayerRecord(Base):
    """An uploaded layer, which replaces the built-in one."""

    __tablename__ = "custom_layers"

    layer: Mapped[Layer] = mapped_column(primary_key=True)
    # A JSON array of MapFeature.
    features_json: Mapped[str]
