"""A client for any chat-completions endpoint that supports a JSON schema."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError

from watchfloor.fetching.fetcher import FetchError, read_body
from watchfloor.settings import Settings

MAX_REPLY_TOKENS = 1000
TEMPERATURE = 0.2


class GenerationError(Exception):
    """The model gave no usable reply."""


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message
    finish_reason: str


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


@dataclass(frozen=True, kw_only=True)
class ChatClient:
    base_url: str
    model: str
    api_key: SecretStr | None
    timeout_seconds: float
    transport: httpx.AsyncBaseTransport | None = None

    def request_json(
        self, *, system_prompt: str, user_prompt: str, schema: Mapping[str, object]
    ) -> str:
        """Return the reply's content, which the caller validates, or raise GenerationError."""
        body = {
            "model": self.model,
            "stream": False,
            "temperature": TEMPERATURE,
            "max_tokens": MAX_REPLY_TOKENS,
            "messages": [
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": user_prompt},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "reply", "strict": True, "schema": schema},
            },
        }
        return _read_content(asyncio.run(self._send_request(body)))

    async def _send_request(self, body: Mapping[str, object]) -> bytes:
        headers = {"Accept-Encoding": "gzip"}
        if self.api_key:
            headers["Authorization"] = f"Bearer {self.api_key.get_secret_value()}"
        try:
            # httpx's own timeout applies to each read, so a slow response could outlast the lease.
            async with (
                asyncio.timeout(self.timeout_seconds),
                httpx.AsyncClient(
                    base_url=self.base_url, timeout=None, transport=self.transport, trust_env=False
                ) as client,
                client.stream("POST", "chat/completions", json=body, headers=headers) as response,
            ):
                if not response.is_success:
                    raise GenerationError(f"response has status {response.status_code}")
                return await read_body(response)
        except FetchError as error:
            raise GenerationError(str(error)) from error
        except (TimeoutError, httpx.HTTPError) as error:
            # Only the type is logged, since the message of a header error contains api_key.
            raise GenerationError(f"request failed with {type(error).__name__}") from error


def create_chat_client(settings: Settings) -> ChatClient | None:
    if settings.report_model_url is None:
        return None
    return ChatClient(
        base_url=str(settings.report_model_url),
        model=settings.report_model_name,
        api_key=settings.report_model_api_key,
        timeout_seconds=settings.report_model_timeout_seconds,
    )


def _read_content(response_body: bytes) -> str:
    try:
        choice = _Completion.model_validate_json(response_body).choices[0]
    except ValidationError as error:
        raise GenerationError("response body is not a chat completion with content") from error
    if choice.finish_reason != "stop":
        raise GenerationError(f"finish_reason is {choice.finish_reason!r}; expected 'stop'")
    return choice.message.content
