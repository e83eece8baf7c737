"""A chat-completions endpoint that needs no model, and the control that makes it fail."""

from http import HTTPStatus

import orjson
from fastapi import APIRouter
from pydantic import BaseModel

from dev.sample_data.report import build_sample_reply
from watchfloor.api.errors import ApiError


class ChatMessage(BaseModel):
    role: str
    content: str


class ChatRequest(BaseModel):
    model: str
    messages: list[ChatMessage]


def create_router() -> APIRouter:
    router = APIRouter()
    is_failure_requested = False

    @router.post("/v1/chat/completions")
    def create_completion(request: ChatRequest) -> dict[str, object]:
        nonlocal is_failure_requested
        if is_failure_requested:
            is_failure_requested = False
            raise ApiError(
                HTTPStatus.INTERNAL_SERVER_ERROR, code="scenario", message="scripted failure"
            )
        reply = build_sample_reply(orjson.loads(request.messages[-1].content)["items"])
        message = ChatMessage(role="assistant", content=orjson.dumps(reply).decode())
        return {
            "model": request.model,
            "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
        }

    @router.post("/scenario/report-failure", status_code=HTTPStatus.NO_CONTENT)
    def fail_next_report() -> None:
        nonlocal is_failure_requested
        is_failure_requested = True

    return router
