from django.urls import path

from photos import views

urlpatterns = [
    path("scans", views.ScanUploadView.as_view()),
    path("scans/<uuid:pk>", views.ScanView.as_view()),
    path("scans/<uuid:pk>/image", views.ScanImageView.as_view(), name="scan-image"),
    path("scans/<uuid:pk>/language", views.ScanLanguageView.as_view()),
    path("scans/<uuid:pk>/retry", views.ScanRetryView.as_view()),
]
