from importlib import import_module

from django.apps import AppConfig


class PhotosConfig(AppConfig):
    name = "photos"

    def ready(self) -> None:
        import_module("photos.checks")
        import_module("photos.receivers")
