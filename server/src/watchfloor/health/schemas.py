from datetime import datetime
from typing import Literal

from watchfloor.api.schemas import ApiSchema


class Health(ApiSchema):
    database: Literal["ok"] = "ok"
    last_ingestion_at: datetime | None
    last_ingestion_age_seconds: int | None
