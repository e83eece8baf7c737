"""A PushSender that records each push on the local upstream server."""

from datetime import datetime

import httpx

from watchfloor.alerts.push import PushMessage, SendOutcome, SendResult


class RecordingPushSender:
    def __init__(self, upstream_url: str) -> None:
        self._upstream_url = upstream_url

    async def send_push(
        self, http_client: httpx.AsyncClient, *, token: str, message: PushMessage, now: datetime
    ) -> SendResult:
        push = {"title": message.title, "body": message.body, "data": message.data}
        response = await http_client.post(f"{self._upstream_url}/pushes/{token}", json=push)
        response.raise_for_status()
        return SendResult(SendOutcome.SENT)
