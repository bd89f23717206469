import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

from config.body_size import BodySizeLimitMiddleware
from engine.loader import preload_engine

GC_ALLOCATION_THRESHOLD = 20_000

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = BodySizeLimitMiddleware(get_asgi_application())
# Consumers import models, so they can load only after get_asgi_application() has set up Django.
websocket_application = URLRouter(import_string("rooms.routing.websocket_urlpatterns"))
preload_engine()
# A full garbage collection pauses every socket, so make it rare, and exclude the objects created at startup.
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
gc.freeze()

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
