"""Settings that are the same in every environment. Production uses config.settings."""

from datetime import timedelta

from kombu import Queue

from config.environment import REDIS_OPTIONS

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "translation",
    "rooms",
    "photos",
    "listen",
    "history",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "config.cache_control.NoStoreMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

REST_FRAMEWORK: dict[str, object] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "config.error_handlers.handle_api_exception",
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tolka API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enums", "config.openapi.add_error_responses"],
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "config.errors.get_error_codes",
        "LangCode": "engine.languages.LangCode",
        "MemberRole": "rooms.models.MemberRole",
        "TranslationStatus": "rooms.models.TranslationStatus",
        "ListenChunkStatus": "listen.models.ListenChunkStatus",
        "ImageEdge": "photos.serializers.IMAGE_EDGES",
        "ScanStatus": "photos.models.ScanStatus",
        "SessionState": "translation.models.SessionState",
        "SessionType": "translation.models.SessionType",
        "TurnSessionType": "translation.serializers.TURN_SESSION_TYPES",
    },
}

# A task is redelivered when its worker dies, so every task must be idempotent.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# A request does not wait for an unreachable broker, because periodic tasks repeat whatever was not enqueued.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, **REDIS_OPTIONS}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Chat has its own queue, so that photos and meetings cannot delay it. A worker without --queues consumes both.
CELERY_TASK_QUEUES = [Queue(name, routing_key=name) for name in ("celery", "rooms")]
CELERY_TASK_ROUTES = {
    "rooms.tasks.translate_message": {"queue": "rooms"},
    "rooms.tasks.requeue_stale_translations": {"queue": "rooms"},
}
CELERY_BEAT_SCHEDULE = {
    "requeue-stale-translations": {
        "task": "rooms.tasks.requeue_stale_translations",
        "schedule": timedelta(seconds=5),
        "options": {"expires": 5},
    },
    "requeue-stale-scans": {
        "task": "photos.tasks.requeue_stale_scans",
        "schedule": timedelta(seconds=5),
        "options": {"expires": 5},
    },
    "erase-deleted-rooms": {"task": "rooms.tasks.erase_deleted_rooms", "schedule": timedelta(hours=1)},
    "requeue-account-erasures": {
        "task": "accounts.tasks.requeue_account_erasures",
        "schedule": timedelta(minutes=10),
    },
    "finish-abandoned-listen-sessions": {
        "task": "listen.tasks.finish_abandoned_sessions",
        "schedule": timedelta(minutes=5),
    },
    "delete-empty-listen-sessions": {
        "task": "listen.tasks.delete_empty_sessions",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-sessions": {
        "task": "translation.tasks.delete_expired_sessions",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-sign-in-codes": {
        "task": "accounts.tasks.delete_expired_sign_in_codes",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-rate-limit-counters": {
        "task": "accounts.tasks.delete_expired_rate_limit_counters",
        "schedule": timedelta(hours=1),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"level": "ERROR"}},
}
