import os

from django.utils.module_loading import import_string

from dev.subprotocol_token import SubprotocolTokenMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

# Imported by name, because importing config first would select the production settings.
application = SubprotocolTokenMiddleware(import_string("config.asgi.application"))
