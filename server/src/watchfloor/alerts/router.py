from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

import structlog
from fastapi import APIRouter, FastAPI

from watchfloor.alerts.estimate import compute_estimate
from watchfloor.alerts.history import list_sent_alerts
from watchfloor.alerts.preferences import replace_preferences
from watchfloor.alerts.schemas import (
    AlertEstimate,
    AlertFilters,
    AlertHistory,
    AlertPreferences,
    PushProvider,
    PushToken,
)
from watchfloor.alerts.tokens import replace_token
from watchfloor.api.injection import ContextDependency, InstallId

KEY_SETTING_NAMES = {PushProvider.APNS: "APNS_KEY_PATH", PushProvider.FCM: "FCM_KEY_PATH"}

logger = structlog.get_logger()


@asynccontextmanager
async def _warn_about_disabled_providers(app: FastAPI) -> AsyncIterator[None]:
    for provider, setting_name in KEY_SETTING_NAMES.items():
        if provider not in app.state.context.dependencies.push_senders:
            logger.warning("push_disabled", provider=provider, reason=f"{setting_name} is not set")
    yield


router = APIRouter(prefix="/alerts", tags=["alerts"], lifespan=_warn_about_disabled_providers)


@router.put("/token", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(
    push_token: PushToken, context: ContextDependency, install_id: InstallId
) -> None:
    """Set the install's device token. An install that had the same token loses it."""
    with context.database.begin_write() as session:
        replace_token(session, install_id=install_id, push_token=push_token, now=context.get_time())


@router.put("/preferences", status_code=HTTPStatus.NO_CONTENT)
def set_alert_preferences(
    preferences: AlertPreferences, context: ContextDependency, install_id: InstallId
) -> None:
    """Replace the install's preferences. The app holds the original, so no route reads them."""
    with context.database.begin_write() as session:
        replace_preferences(
            session, install_id=install_id, preferences=preferences, now=context.get_time()
        )


@router.post("/estimate")
def estimate_alerts(filters: AlertFilters, context: ContextDependency) -> AlertEstimate:
    """Count the alerts of the last 7 days that pass filters. Nothing is stored."""
    with context.database.begin_read() as session:
        return compute_estimate(session, filters, now=context.get_time())


@router.get("/history")
def get_alert_history(context: ContextDependency, install_id: InstallId) -> AlertHistory:
    """List up to 100 alerts that the install was sent in the last 7 days."""
    with context.database.begin_read() as session:
        return AlertHistory(alerts=list_sent_alerts(session, install_id=install_id))
