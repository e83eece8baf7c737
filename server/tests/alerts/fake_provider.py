"""A loopback TLS server that speaks only HTTP/2, records requests and gives scripted responses."""

import json
import socketserver
import ssl
import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import httpx
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

from tests.support.keys import write_private_key

NO_RESPONSE = object()
DISCONNECT = object()


@dataclass
class RecordedRequest:
    headers: dict
    content: bytes = b""

    @property
    def payload(self):
        return json.loads(self.content)


class Http2Handler(socketserver.BaseRequestHandler):
    def handle(self):
        self.server.connection_count += 1
        self.requests_by_stream_id = {}
        self.connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self.connection.initiate_connection()
        tls_context = self.server.tls_context
        with suppress(OSError), tls_context.wrap_socket(self.request, server_side=True) as socket:
            while data := socket.recv(65535):
                for event in self.connection.receive_data(data):
                    self.handle_event(event)
                socket.sendall(self.connection.data_to_send())

    def handle_event(self, event):
        if isinstance(event, RequestReceived):
            self.requests_by_stream_id[event.stream_id] = RecordedRequest(dict(event.headers))
        elif isinstance(event, DataReceived):
            self.requests_by_stream_id[event.stream_id].content += event.data
            self.connection.acknowledge_received_data(event.flow_controlled_length, event.stream_id)
        elif isinstance(event, StreamEnded):
            self.server.requests.append(self.requests_by_stream_id.pop(event.stream_id))
            self.send_response(event.stream_id)

    def send_response(self, stream_id):
        responses = self.server.responses
        response = responses.pop(0) if responses else self.server.default_response
        if response is DISCONNECT:
            raise ConnectionAbortedError
        if response is not NO_RESPONSE:
            headers = [(":status", str(response.status_code)), *response.headers.items()]
            self.connection.send_headers(stream_id, headers)
            self.connection.send_data(stream_id, response.content, end_stream=True)


class FakeProvider(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, certificate_path):
        super().__init__(("127.0.0.1", 0), Http2Handler)
        self.url = f"https://127.0.0.1:{self.server_address[1]}"
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(certificate_path)
        self.tls_context.set_alpn_protocols(["h2"])
        self.connection_count = 0
        self.requests = []
        self.responses = []
        self.default_response = httpx.Response(200)


@contextmanager
def run_fake_provider(certificate_path):
    with FakeProvider(certificate_path) as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()


def write_certificate(directory):
    """Write a private key and its self-signed certificate for 127.0.0.1 to one PEM file."""
    path = directory / "provider.pem"
    key = write_private_key(path)
    name = x509.Name.from_rfc4514_string("CN=Fake provider")
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, SHA256())
    )
    path.write_bytes(path.read_bytes() + certificate.public_bytes(Encoding.PEM))
    return path
