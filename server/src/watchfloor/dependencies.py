"""The outermost edges of the server. An entry point builds them and passes them in."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime

from watchfloor.alerts.providers.senders import create_push_senders
from watchfloor.alerts.push import PushSender
from watchfloor.alerts.schemas import PushProvider
from watchfloor.billing.app_store import AppStoreVerifier
from watchfloor.billing.google_play import GooglePlayClient, create_google_play_client
from watchfloor.broker import CeleryTaskQueue, TaskQueue
from watchfloor.fetching.addresses import is_public_address
from watchfloor.fetching.fetcher import Fetcher
from watchfloor.reports.chat_client import ChatClient, create_chat_client
from watchfloor.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    clock: Callable[[], datetime]
    fetcher: Fetcher
    task_queue: TaskQueue
    app_store: AppStoreVerifier
    google_play: GooglePlayClient | None
    chat_client: ChatClient | None
    push_senders: Mapping[PushProvider, PushSender]


def create_dependencies(settings: Settings) -> Dependencies:
    """Build the production dependencies. No connection is opened until first use."""
    return Dependencies(
        clock=lambda: datetime.now(UTC),
        fetcher=Fetcher(address_policy=is_public_address),
        task_queue=CeleryTaskQueue(settings.broker_url),
        app_store=AppStoreVerifier(app_apple_id=settings.app_store_app_id),
        google_play=create_google_play_client(settings.google_play_key_path),
        chat_client=create_chat_client(settings),
        push_senders=create_push_senders(settings),
    )
