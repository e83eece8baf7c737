"""One loopback HTTP server in place of the sources, the report model and APNs."""

import json
import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from tests.reports.fake_model import REPLY, build_completion
from tests.support.ports import LOOPBACK_HOST

MODEL_PATH = "/v1/chat/completions"
PUSH_PATH = "/3/device/"


@dataclass
class Response:
    chunks: object = ()
    status_code: int = 200
    headers: dict = field(default_factory=dict)


class Upstream(ThreadingHTTPServer):
    """A path without an entry in responses gets an empty 200, as APNs answers a push."""

    request_queue_size = 128

    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), RequestHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}"
        self.responses = {MODEL_PATH: Response([build_completion(json.dumps(REPLY)).read()])}
        self.blocked_paths = set()
        self.requests = []

    def count_requests(self, path_prefix):
        return sum(path.startswith(path_prefix) for path, _ in self.requests)

    def list_pushes(self):
        """Return the sorted (token, collapse id) pairs."""
        return sorted(
            (path.removeprefix(PUSH_PATH), headers["apns-collapse-id"])
            for path, headers in self.requests
            if path.startswith(PUSH_PATH)
        )


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        with suppress(ConnectionError):
            self.rfile.read(int(self.headers.get("Content-Length", 0)))
            is_blocked = self.path in self.server.blocked_paths
            self.server.requests.append((self.path, self.headers))
            if is_blocked:
                self.rfile.read()  # Returns when the client disconnects.
            else:
                self.write_response(self.server.responses.get(self.path, Response()))

    def do_POST(self):
        self.do_GET()

    def write_response(self, response):
        self.send_response_only(response.status_code)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.writelines(response.chunks)


@contextmanager
def run_upstream():
    with Upstream() as upstream:
        threading.Thread(target=upstream.serve_forever, args=[0.05], daemon=True).start()
        yield upstream
        upstream.shutdown()
