from fastapi import APIRouter
from fastapi.responses import JSONResponse

from dev.config import DevConfig
from dev.sample_data.quakes import build_sample_quakes


def create_router(config: DevConfig) -> APIRouter:
    router = APIRouter()

    @router.get("/quakes.geojson")
    def get_quake_feed() -> JSONResponse:
        return JSONResponse(build_sample_quakes(config.started_at))

    return router
