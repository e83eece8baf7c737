"""The options of one development run, and the settings and dependencies that follow from them."""

import socket
from dataclasses import dataclass, replace
from datetime import datetime
from ipaddress import ip_address
from pathlib import Path

from pydantic import HttpUrl, SecretStr

from dev.purchase_verifier import DevPurchaseVerifier
from dev.push_sender import RecordingPushSender
from watchfloor.alerts.schemas import PushProvider
from watchfloor.context import Context
from watchfloor.dependencies import Dependencies, create_dependencies
from watchfloor.fetching.fetcher import Fetcher
from watchfloor.settings import Settings

ADMIN_TOKEN = "watchfloor-development-admin-token"


@dataclass(frozen=True, kw_only=True)
class DevConfig:
    host: str
    port: int
    data_directory: Path
    is_live: bool
    has_ticker: bool
    # Every process dates the sample data from this instant, so that they build the same items.
    started_at: datetime

    @property
    def reachable_host(self) -> str:
        return "127.0.0.1" if self.host == "0.0.0.0" else self.host

    @property
    def upstream_port(self) -> int:
        return self.port + 1

    @property
    def upstream_url(self) -> str:
        return f"http://{self.reachable_host}:{self.upstream_port}"


def create_dev_context(config: DevConfig) -> Context:
    settings = build_settings(config)
    return Context(settings, build_dependencies(config, settings))


def build_settings(config: DevConfig) -> Settings:
    file_stem = config.data_directory / ("live" if config.is_live else "sample")
    settings = Settings(
        database_url=f"sqlite:///{file_stem}.db",
        broker_url=f"sqla+sqlite:///{file_stem}-broker.db",
        admin_token=SecretStr(ADMIN_TOKEN),
    )
    if settings.report_model_url is None:
        model_url = HttpUrl(f"{config.upstream_url}/v1")
        settings = settings.model_copy(
            update={"report_model_url": model_url, "report_model_name": "Sample Model"}
        )
    if config.is_live:
        return settings
    return settings.model_copy(update={"quake_feed_url": f"{config.upstream_url}/quakes.geojson"})


def build_dependencies(config: DevConfig, settings: Settings) -> Dependencies:
    dependencies = create_dependencies(settings)
    return replace(
        dependencies,
        fetcher=dependencies.fetcher if config.is_live else _create_upstream_fetcher(config),
        app_store=DevPurchaseVerifier(),
        push_senders=dict.fromkeys(PushProvider, RecordingPushSender(config.upstream_url)),
    )


def _create_upstream_fetcher(config: DevConfig) -> Fetcher:
    """Return a Fetcher that can contact only the local upstream server."""
    endpoint = (ip_address(socket.gethostbyname(config.reachable_host)), config.upstream_port)
    return Fetcher(address_policy=lambda address, port: (address, port) == endpoint)
