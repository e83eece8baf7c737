"""A Google token endpoint that checks the service account's signed assertion."""

from functools import cache
from urllib.parse import parse_qsl

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from watchfloor.google_oauth import ServiceAccount

TOKEN_URL = "https://oauth.example.test/token"


@cache
def get_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def create_service_account():
    pem = get_private_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return ServiceAccount(
        project_id="watchfloor-test",
        client_email="server@example.test",
        private_key_id="key-1",
        private_key=pem.decode(),
        token_uri=TOKEN_URL,
    )


class FakeGoogleOAuth:
    def __init__(self, *, expires_in=3600):
        self.expires_in = expires_in
        self.assertions = []

    def handle_request(self, request):
        form = dict(parse_qsl(request.content.decode()))
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        self.assertions.append(
            jwt.decode(
                form["assertion"],
                jwt.Key.load(get_private_key().public_key(), "RS256"),
                algorithms=["RS256"],
                audience=TOKEN_URL,
            )
        )
        token = {"access_token": f"access-{len(self.assertions)}", "expires_in": self.expires_in}
        return httpx.Response(200, json=token)
