"""The production settings. DATABASE_URL and the model servers' variables must come from the environment."""

import os

os.environ.setdefault("SECRET_KEY", "integration-test-key")
os.environ.setdefault("ALLOWED_HOSTS", "127.0.0.1,testserver")
os.environ.setdefault("NUM_PROXIES", "0")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "tolka@example.com")
# Placeholders: tests use a temporary media directory and in-memory mail, and start their own Redis.
os.environ.setdefault("MEDIA_ROOT", "media")
os.environ.setdefault("EMAIL_URL", "memorymail://")
os.environ.setdefault("REDIS_URL", "redis://redis.invalid")

from config.settings import *
