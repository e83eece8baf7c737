"""A client for the subscription endpoints of the Google Play Developer API."""

import re
from dataclasses import replace
from datetime import datetime
from pathlib import Path

import httpx
from pydantic import ValidationError

from watchfloor.billing.google_play_state import PlaySubscription, convert_play_subscription
from watchfloor.billing.purchases import (
    APPLICATION_ID,
    PRODUCT_IDS,
    InvalidReceiptError,
    StoreUnavailableError,
    VerifiedPurchase,
)
from watchfloor.google_oauth import (
    AccessTokenProvider,
    GoogleOAuthError,
    ServiceAccount,
    load_service_account,
)

PURCHASES_URL = (
    "https://androidpublisher.googleapis.com"
    f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
)
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A token becomes a URL path segment, so it must not contain a separator or be a dot segment.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,2047}", re.ASCII)
INVALID_TOKEN_STATUS_CODES = {httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE}


class GooglePlayClient:
    def __init__(self, *, account: ServiceAccount, http_client: httpx.Client) -> None:
        self._http_client = http_client
        self._token_provider = AccessTokenProvider(
            account=account, scope=OAUTH_SCOPE, http_client=http_client
        )

    def fetch_purchase(self, purchase_token: str, *, now: datetime) -> VerifiedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("purchase_token is malformed")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
        try:
            subscription = PlaySubscription.model_validate_json(response.content)
        except ValidationError:
            raise StoreUnavailableError("Google Play returned a malformed subscription") from None
        return convert_play_subscription(subscription, purchase_token=purchase_token, now=now)

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> VerifiedPurchase:
        """Google refunds a purchase that is not acknowledged within three days."""
        path = f"subscriptions/{PRODUCT_IDS[purchase.plan]}/tokens/{purchase.store_id}:acknowledge"
        self._send_request("POST", path, body={})
        return replace(purchase, needs_acknowledgement=False)

    def _send_request(self, method: str, path: str, *, body: object = None) -> httpx.Response:
        # The URL contains the purchase token, so no error below quotes it or chains one that may.
        try:
            response = self._http_client.request(
                method,
                f"{PURCHASES_URL}/{path}",
                headers={"Authorization": f"Bearer {self._token_provider.get_access_token()}"},
                json=body,
            )
        except GoogleOAuthError as error:
            raise StoreUnavailableError(str(error)) from error
        except httpx.HTTPError as error:
            reason = type(error).__name__
            raise StoreUnavailableError(f"Google Play request failed: {reason}") from None

        if response.is_success:
            return response
        message = f"Google Play returned status {response.status_code}"
        if response.status_code in INVALID_TOKEN_STATUS_CODES:
            raise InvalidReceiptError(message)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._token_provider.invalidate_access_token()
        raise StoreUnavailableError(message)


def create_google_play_client(key_path: Path | None) -> GooglePlayClient | None:
    if key_path is None:
        return None
    return GooglePlayClient(account=load_service_account(key_path), http_client=httpx.Client())
