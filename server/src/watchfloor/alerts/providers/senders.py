"""Builds a sender for each push provider whose credentials are set."""

import httpx

from watchfloor.alerts.providers.apns import ApnsJwtProvider, ApnsSender
from watchfloor.alerts.providers.fcm import FCM_SCOPE, FcmSender
from watchfloor.alerts.push import PushSender
from watchfloor.alerts.schemas import PushProvider
from watchfloor.billing.purchases import APPLICATION_ID
from watchfloor.google_oauth import AccessTokenProvider, load_service_account
from watchfloor.settings import Settings


def create_push_senders(settings: Settings) -> dict[PushProvider, PushSender]:
    senders: dict[PushProvider, PushSender] = {}
    if settings.apns_key_path:
        jwt_provider = ApnsJwtProvider(
            private_key=settings.apns_key_path.read_text(encoding="utf-8-sig"),
            key_id=settings.apns_key_id,
            team_id=settings.apns_team_id,
        )
        for provider, base_url in [
            (PushProvider.APNS, settings.apns_url),
            (PushProvider.APNS_SANDBOX, settings.apns_sandbox_url),
        ]:
            senders[provider] = ApnsSender(
                base_url=base_url, topic=APPLICATION_ID, jwt_provider=jwt_provider
            )
    if settings.fcm_key_path:
        account = load_service_account(settings.fcm_key_path)
        senders[PushProvider.FCM] = FcmSender(
            base_url=settings.fcm_url,
            project_id=account.project_id,
            token_provider=AccessTokenProvider(
                account=account, scope=FCM_SCOPE, http_client=httpx.Client()
            ),
        )
    return senders
