from django.urls import path

from listen import views

urlpatterns = [
    path("listen-sessions", views.ListenStartView.as_view()),
    path("listen-sessions/<uuid:pk>", views.ListenSessionView.as_view()),
    path("listen-sessions/<uuid:pk>/chunks", views.ListenChunkView.as_view()),
    path("listen-sessions/<uuid:pk>/gaps", views.ListenGapView.as_view()),
    path("listen-sessions/<uuid:pk>/summary", views.ListenSummaryView.as_view()),
    path("listen-sessions/<uuid:pk>/stop", views.ListenStopView.as_view()),
]
