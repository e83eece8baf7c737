"""A chat-completions server behind an httpx transport."""

import json

import httpx

REPLY = {
    "summary": ["The port closed [1]."],
    "key_actors": ["Oman is mediating [1]."],
    "risks": ["Fuel may run short [1]."],
    "outlook": ["Delays are likely [1]."],
}


def build_response(body):
    """Return a 200 whose body is still unread, as a real transport does."""
    return httpx.Response(200, stream=httpx.ByteStream(body))


def build_completion(content, *, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return build_response(json.dumps({"choices": [choice]}).encode())


class FakeModel:
    """Answers with each of queued_results (a response, exception or function), then with REPLY."""

    def __init__(self):
        self.requests = []
        self.queued_results = []

    def handle_request(self, request):
        self.requests.append(request)
        if not self.queued_results:
            return build_completion(json.dumps(REPLY))
        result = self.queued_results.pop(0)
        if isinstance(result, Exception):
            raise result
        return result() if callable(result) else result
