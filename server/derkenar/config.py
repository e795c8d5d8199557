from typing import Literal

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Settings read from the environment. `.env.example` documents each one."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    cors_origins: list[str] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    # No DEBUG: at that level libraries log credentials and payloads.
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)

    redis_url: str
    redis_key_prefix: str = "derkenar"

    media_storage_url: str = "media"

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str

    janus_url: str | None = None
    janus_api_secret: SecretStr = SecretStr("")
    janus_admin_key: SecretStr = SecretStr("")
    turn_urls: list[str] = []
    turn_secret: SecretStr = SecretStr("")

    operator_name: str
    operator_email: str

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
