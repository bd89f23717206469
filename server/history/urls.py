from django.urls import path

from history.views import SessionViewSet

urlpatterns = [
    path("sessions", SessionViewSet.as_view({"get": "list"})),
    path(
        "sessions/<uuid:pk>",
        SessionViewSet.as_view({"get": "retrieve", "patch": "partial_update", "delete": "destroy"}),
    ),
]
