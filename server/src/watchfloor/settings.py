"""Operator configuration. Each field is read from the environment variable of the same name."""

from pydantic import FilePath, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: str = "sqlite:///var/watchfloor.db"
    # A SQLite broker needs its own file, because its polling takes the write lock.
    broker_url: str = "sqla+sqlite:///var/broker.db"
    rate_limit_per_minute: PositiveInt = 120
    quake_feed_url: str = (
        "https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/2.5_week.geojson"
    )
    # The app's numeric Apple ID. Without it, only Sandbox purchases can be verified.
    app_store_app_id: PositiveInt | None = None
    # The JSON key of a service account that has access to the app in the Play Console.
    google_play_key_path: FilePath | None = None
