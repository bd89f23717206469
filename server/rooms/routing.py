from collections.abc import Callable
from typing import Any

from django.urls import path

from rooms.consumers import RoomConsumer

# The annotation is needed because django-stubs types path() for HTTP views only.
room_application: Callable[..., Any] = RoomConsumer.as_asgi()

websocket_urlpatterns = [path("ws", room_application)]
