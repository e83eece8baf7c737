import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from watchfloor.live.broadcaster import Broadcaster
from watchfloor.live.schemas import LiveMessage

router = APIRouter()
# OpenAPI cannot describe a WebSocket, so its message is published as a webhook.
webhooks = APIRouter(tags=["live"], responses={"default": {"description": "No reply is read."}})


@webhooks.post("live")
def receive_live_message(message: LiveMessage) -> None:
    """Each text frame that the server sends on the WebSocket at /live."""


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    broadcaster: Broadcaster = websocket.app.state.broadcaster
    # Subscribing first means that a client which refetches on open cannot miss a change.
    messages = await broadcaster.create_subscription()
    await websocket.accept()
    sender = asyncio.create_task(_send_messages(websocket, messages))
    try:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
    finally:
        sender.cancel()


async def _send_messages(websocket: WebSocket, messages: AsyncIterator[LiveMessage]) -> None:
    with suppress(WebSocketDisconnect):
        async for message in messages:
            await websocket.send_text(message.model_dump_json())
