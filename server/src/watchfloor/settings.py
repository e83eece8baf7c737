"""Operator configuration. Each field is read from the environment variable of the same name."""

from typing import Literal, Self

from pydantic import EmailStr, Field, FilePath, HttpUrl, PositiveInt, SecretStr, model_validator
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
    # The .p8 key of an Apple developer team. Without it, iOS devices get no alerts.
    apns_key_path: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_url: str = "https://api.push.apple.com"
    apns_sandbox_url: str = "https://api.sandbox.push.apple.com"
    # The JSON key of a Firebase service account. Without it, Android devices get no alerts.
    fcm_key_path: FilePath | None = None
    fcm_url: str = "https://fcm.googleapis.com"
    # The bearer token of the /admin routes. Without it, they are off.
    admin_token: SecretStr | None = Field(default=None, min_length=32)
    # The recipient of incident mail. Without it, incidents are only logged.
    operator_email: EmailStr | None = None
    smtp_host: str = ""
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    @model_validator(mode="after")
    def check_smtp_host(self) -> Self:
        if self.operator_email and not self.smtp_host:
            raise ValueError("SMTP_HOST is required when OPERATOR_EMAIL is set")
        return self

    @model_validator(mode="after")
    def check_report_model_name(self) -> Self:
        if self.report_model_url and not self.report_model_name:
            raise ValueError("REPORT_MODEL_NAME is required when REPORT_MODEL_URL is set")
        return self

    @model_validator(mode="after")
    def check_apns_ids(self) -> Self:
        if self.apns_key_path and not (self.apns_key_id and self.apns_team_id):
            raise ValueError("APNS_KEY_ID and APNS_TEAM_ID are required when APNS_KEY_PATH is set")
        return self
