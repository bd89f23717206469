from django.http import HttpRequest, JsonResponse
from django.urls import include, path

from config import urls as production_urls
from dev.fake_engine import FakeEngine
from engine.loader import get_engine


def get_status(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"isFakeEngine": isinstance(get_engine(), FakeEngine)})


urlpatterns = [path("dev/status", get_status), path("", include(production_urls))]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
