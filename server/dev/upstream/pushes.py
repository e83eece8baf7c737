"""Holds the pushes that RecordingPushSender delivered, for the app's fake notifications."""

from collections import defaultdict
from http import HTTPStatus

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import func, select

from watchfloor.alerts.models import AlertRecord, DeliveryRecord, DeliveryStatus
from watchfloor.context import Context


class RecordedPush(BaseModel):
    title: str
    body: str
    data: dict[str, str]


def create_router(context: Context) -> APIRouter:
    router = APIRouter()
    pushes_by_token: defaultdict[str, list[RecordedPush]] = defaultdict(list)

    @router.post("/pushes/{token}", status_code=HTTPStatus.NO_CONTENT)
    async def record_push(token: str, push: RecordedPush) -> None:
        pushes_by_token[token].append(push)

    @router.delete("/pushes/{token}")
    async def dequeue_pushes(token: str) -> list[RecordedPush]:
        """Return the pushes recorded for token since the previous call, oldest first."""
        return pushes_by_token.pop(token, [])

    @router.get("/scenario/alert-backlog")
    def count_alert_backlog() -> int:
        """Count the alerts that are not queued yet and the pushes that are not sent yet."""
        conditions = [
            AlertRecord.queued_at.is_(None),
            DeliveryRecord.status == DeliveryStatus.PENDING,
        ]
        with context.database.begin_read() as session:
            return sum(
                session.scalars(select(func.count()).where(condition)).one()
                for condition in conditions
            )

    return router
