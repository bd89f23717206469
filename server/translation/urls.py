from django.urls import path

from translation.views import SaveSessionView, TranscriptionView, UtteranceView

urlpatterns = [
    path("utterances", UtteranceView.as_view()),
    path("transcriptions", TranscriptionView.as_view()),
    path("sessions/<uuid:pk>/save", SaveSessionView.as_view()),
]
