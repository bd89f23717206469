from django.urls import include, path

from config.health import check_liveness, check_readiness

urlpatterns = [
    path("health/live", check_liveness),
    path("health/ready", check_readiness),
    path("", include("accounts.urls")),
    path("", include("translation.urls")),
    path("", include("rooms.urls")),
    path("", include("photos.urls")),
    path("", include("listen.urls")),
    path("", include("history.urls")),
]

handler400 = "config.error_handlers.handle_bad_request"
handler404 = "config.error_handlers.handle_not_found"
handler500 = "config.error_handlers.handle_server_error"
