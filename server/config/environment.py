"""Turns environment variables into Django settings."""

import os
from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATABASE_POOL_SIZE = 10
DATABASE_TIMEOUT_SECONDS = 5
REDIS_TIMEOUT_SECONDS = 2
REDIS_OPTIONS = {"socket_timeout": REDIS_TIMEOUT_SECONDS, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}

env = environ.Env()


def get_required_variable(name: str) -> str:
    value = os.environ.get(name)
    if not value:
        raise ImproperlyConfigured(f"environment variable {name} is missing or empty; see .env.example")
    return value


def get_allowed_email_domains() -> list[str]:
    return [domain.strip().lower().removeprefix("@") for domain in env.list("ALLOWED_EMAIL_DOMAINS", default=[])]


def get_rate_limit_overrides() -> dict[str, int]:
    return {name.strip(): int(count) for name, count in env.dict("RATE_LIMIT_OVERRIDES", default={}).items()}


def build_databases(database_url: str) -> dict[str, dict[str, object]]:
    database = env.db_url_config(database_url)
    pool = {
        "min_size": 1,
        "max_size": DATABASE_POOL_SIZE,
        "timeout": DATABASE_TIMEOUT_SECONDS,
        # Bounds the pool's exponential backoff, which otherwise makes an outage last up to twice as long.
        "reconnect_timeout": DATABASE_TIMEOUT_SECONDS,
    }
    options = {"pool": pool, "connect_timeout": DATABASE_TIMEOUT_SECONDS, **database.get("OPTIONS", {})}
    return {"default": {**database, "CONN_HEALTH_CHECKS": True, "OPTIONS": options}}


def build_redis_channel_layers(redis_url: str) -> dict[str, dict[str, object]]:
    # The core Redis layer silently drops events under load; the Pub/Sub layer does not.
    return {"default": {"BACKEND": "config.channel_layer.MulticastRedisChannelLayer", "CONFIG": {"url": redis_url}}}
