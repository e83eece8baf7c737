from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy.exc import SQLAlchemyError

from watchfloor.api.errors import ApiError
from watchfloor.api.injection import ContextDependency
from watchfloor.health.schemas import Health
from watchfloor.sources.service import find_last_ingestion_time

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(context: ContextDependency) -> Health:
    """Report the last successful poll of any source, or 503 if the database cannot be read."""
    try:
        with context.database.begin_read() as session:
            ingested_at = find_last_ingestion_time(session)
    except SQLAlchemyError as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            code="database_unavailable",
            message="the database is unreachable or not migrated",
        ) from error
    age_seconds = int((context.get_time() - ingested_at).total_seconds()) if ingested_at else None
    return Health(last_ingestion_at=ingested_at, last_ingestion_age_seconds=age_seconds)
