"""Settings for pytest and mypy. The stand-ins apply whichever service addresses are set."""

from dev.base_settings import *

CELERY_TASK_EAGER_PROPAGATES = True
RATE_LIMIT_OVERRIDES = {}
