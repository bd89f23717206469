"""Settings for the Playwright tests' server. The stand-ins apply whichever service addresses are set."""

from config.environment import SERVER_DIRECTORY
from dev.base_settings import *

ROOT_URLCONF = "dev.urls"
DATABASES["default"]["NAME"] = f"{DATABASES['default']['NAME']}_e2e"

E2E_DIRECTORY = SERVER_DIRECTORY / ".e2e"
MEDIA_ROOT = E2E_DIRECTORY / "media"
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = E2E_DIRECTORY / "mail"
