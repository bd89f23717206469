"""Production settings. .env.example describes each variable."""

from config.base_settings import *
from config.environment import (
    build_databases,
    build_redis_channel_layers,
    env,
    get_allowed_email_domains,
    get_rate_limit_overrides,
    get_required_variable,
)

SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = get_required_variable("ALLOWED_HOSTS").replace(",", " ").split()
DATABASES = build_databases(get_required_variable("DATABASE_URL"))
MEDIA_ROOT = get_required_variable("MEDIA_ROOT")
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": int(get_required_variable("NUM_PROXIES"))}

MIDDLEWARE = [
    *MIDDLEWARE,
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
CSRF_COOKIE_SECURE = True
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health/"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

CELERY_BROKER_URL = get_required_variable("REDIS_URL")
CHANNEL_LAYERS = build_redis_channel_layers(CELERY_BROKER_URL)

vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")
EMAIL_TIMEOUT = 10

TRANSLATION_ENGINE = "engine.production.create_production_engine"
LLM_BASE_URL = get_required_variable("LLM_BASE_URL")
LLM_MODEL = get_required_variable("LLM_MODEL")
SPEECH_BASE_URL = get_required_variable("SPEECH_BASE_URL")
SPEECH_MODEL = get_required_variable("SPEECH_MODEL")

ALLOWED_EMAIL_DOMAINS = get_allowed_email_domains()
RATE_LIMIT_OVERRIDES = get_rate_limit_overrides()
