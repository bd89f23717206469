"""Settings with a stand-in for every service except PostgreSQL."""

from config.base_settings import *
from config.environment import SERVER_DIRECTORY, build_databases, env

env.read_env(SERVER_DIRECTORY.parent / ".env")

SECRET_KEY = "insecure-development-key"
ALLOWED_HOSTS = ["*"]
DATABASES = build_databases(env.str("DATABASE_URL", default="") or "postgresql:///tolka")
MEDIA_ROOT = SERVER_DIRECTORY / "media"

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

CHANNEL_LAYERS: dict[str, dict[str, object]] = {
    "default": {"BACKEND": "dev.channel_layer.MulticastInMemoryChannelLayer"}
}
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True

TRANSLATION_ENGINE = "dev.fake_engine.FakeEngine"
LLM_BASE_URL: str = env.str("LLM_BASE_URL", default="")
LLM_MODEL: str = env.str("LLM_MODEL", default="")
SPEECH_BASE_URL: str = env.str("SPEECH_BASE_URL", default="")
SPEECH_MODEL: str = env.str("SPEECH_MODEL", default="")

ALLOWED_EMAIL_DOMAINS: list[str] = []
# Developers and browser tests sign in with the same test logins many times.
RATE_LIMIT_OVERRIDES = {"code_requests_per_email": 100_000, "code_requests_per_address": 100_000}
