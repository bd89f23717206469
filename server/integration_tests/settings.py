"""The production settings. DATABASE_URL and the model servers' variables come from the environment or from .env."""

import os

from config.environment import SERVER_DIRECTORY, env

env.read_env(SERVER_DIRECTORY.parent / ".env")
os.environ.setdefault("DATABASE_URL", "postgresql:///tolka")

# These replace a deployment's own values: tests use a temporary media directory, in-memory mail and their own Redis.
os.environ.update(
    SECRET_KEY="integration-test-key",
    ALLOWED_HOSTS="127.0.0.1,testserver",
    NUM_PROXIES="0",
    DEFAULT_FROM_EMAIL="tolka@example.com",
    ALLOWED_EMAIL_DOMAINS="",
    RATE_LIMIT_OVERRIDES="",
    MEDIA_ROOT="media",
    EMAIL_URL="memorymail://",
    REDIS_URL="redis://redis.invalid",
)

from config.settings import *
