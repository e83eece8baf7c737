from fastapi import APIRouter

from watchfloor.api.injection import ContextDependency
from watchfloor.sources import service
from watchfloor.sources.schemas import Source, SourceList

router = APIRouter(tags=["sources"])


@router.get("/sources")
def list_sources(context: ContextDependency) -> SourceList:
    """List the polled news sources by name, with their health."""
    with context.database.begin_read() as session:
        sources = map(Source.model_validate, service.list_enabled_sources(session))
        return SourceList(items=sorted(sources, key=lambda source: source.name.casefold()))
