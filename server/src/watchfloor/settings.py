"""Operator configuration. Each field is read from the environment variable of the same name."""

from typing import Self

from pydantic import Field, FilePath, HttpUrl, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True, hide_input_in_errors=True)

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
    # The base address of a chat-completions API. Without it, situation reports are off.
    report_model_url: HttpUrl | None = None
    report_model_name: str = ""
    report_model_api_key: SecretStr | None = None
    report_model_timeout_seconds: float = Field(default=60, gt=0, le=240)

    @model_validator(mode="after")
    def check_report_model_name(self) -> Self:
        if self.report_model_url and not self.report_model_name:
            raise ValueError("REPORT_MODEL_NAME is required when REPORT_MODEL_URL is set")
        return self
