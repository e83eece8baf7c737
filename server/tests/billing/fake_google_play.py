"""The subscription endpoints of the Google Play Developer API, as an httpx transport."""

import re
from datetime import timedelta

import httpx

from tests.support.fakes import NOW
from tests.support.google_oauth import TOKEN_URL, FakeGoogleOAuth, create_service_account
from watchfloor.billing.google_play import GooglePlayClient

PURCHASES_PATH = "/androidpublisher/v3/applications/app.watchfloor/purchases"
READ_PATTERN = re.compile(rf"{PURCHASES_PATH}/subscriptionsv2/tokens/([^/]+)")
ACKNOWLEDGE_PATTERN = re.compile(
    rf"{PURCHASES_PATH}/subscriptions/app.watchfloor.pro.yearly/tokens/([^/]+):acknowledge"
)
PURCHASE_TOKEN = "opaque.AO-J1Oy_token"


class FakeGooglePlay:
    def __init__(self):
        self.oauth = FakeGoogleOAuth()
        self.subscriptions = {}
        self.acknowledged_tokens = []
        self.error_status_by_method = {}

    def create_client(self):
        http_client = httpx.Client(transport=httpx.MockTransport(self.handle_request))
        return GooglePlayClient(account=create_service_account(), http_client=http_client)

    def set_subscription(
        self, token=PURCHASE_TOKEN, *, state="ACTIVE", expires_in=timedelta(days=30), **overrides
    ):
        line_item = {
            "productId": "app.watchfloor.pro.yearly",
            "expiryTime": (NOW + expires_in).strftime("%Y-%m-%dT%H:%M:%S.%f123Z"),
            "autoRenewingPlan": {} if state == "CANCELED" else {"autoRenewEnabled": True},
        }
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "startTime": "2026-01-15T10:00:00Z",
            "lineItems": [line_item],
        } | overrides

    def handle_request(self, request):
        if request.url == TOKEN_URL:
            return self.oauth.handle_request(request)
        assert request.headers["Authorization"] == f"Bearer access-{len(self.oauth.assertions)}"
        if error_status := self.error_status_by_method.get(request.method):
            return httpx.Response(error_status)
        if request.method == "POST":
            self.acknowledged_tokens.append(ACKNOWLEDGE_PATTERN.fullmatch(request.url.path)[1])
            return httpx.Response(204)

        token = READ_PATTERN.fullmatch(request.url.path)[1]
        if token not in self.subscriptions:
            return httpx.Response(400)
        state = "ACKNOWLEDGED" if token in self.acknowledged_tokens else "PENDING"
        acknowledgement = {"acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{state}"}
        return httpx.Response(200, json=self.subscriptions[token] | acknowledgement)
