"""Settings for `npm run dev`. A real service replaces its stand-in when its address is set."""

import shutil

from config.environment import (
    build_redis_channel_layers,
    env,
    get_allowed_email_domains,
    get_rate_limit_overrides,
    get_required_variable,
)
from dev.background_tasks import run_task_in_background
from dev.base_settings import *

ROOT_URLCONF = "dev.urls"
EMAIL_BACKEND = "dev.mail.SubjectLineEmailBackend"
ALLOWED_EMAIL_DOMAINS = get_allowed_email_domains()
RATE_LIMIT_OVERRIDES = {**RATE_LIMIT_OVERRIDES, **get_rate_limit_overrides()}

if redis_url := env.str("REDIS_URL", default=""):
    CHANNEL_LAYERS = build_redis_channel_layers(redis_url)
    CELERY_BROKER_URL = redis_url
    CELERY_TASK_ALWAYS_EAGER = False
else:
    # Recognizing a dense page can take longer than the app's request timeout.
    CELERY_TASK_ANNOTATIONS = {"photos.tasks.process_scan": {"delay": run_task_in_background}}

if env.str("LLM_BASE_URL", default="") or env.str("SPEECH_BASE_URL", default=""):
    TRANSLATION_ENGINE = "engine.production.create_production_engine"
    LLM_BASE_URL = get_required_variable("LLM_BASE_URL")
    LLM_MODEL = get_required_variable("LLM_MODEL")
    SPEECH_BASE_URL = get_required_variable("SPEECH_BASE_URL")
    SPEECH_MODEL = get_required_variable("SPEECH_MODEL")
elif shutil.which("tesseract"):
    TRANSLATION_ENGINE = "dev.real_ocr_engine.FakeEngineWithRealOcr"
