from http import HTTPStatus

from django.db import OperationalError, connection
from django.http import HttpRequest, HttpResponse

from config.error_handlers import build_error_response
from config.errors import ServiceUnavailableError


def check_liveness(request: HttpRequest) -> HttpResponse:
    return HttpResponse(status=HTTPStatus.OK)


def check_readiness(request: HttpRequest) -> HttpResponse:
    """Check only the database: without Redis or a model server, a web process still does useful work."""
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except OperationalError:
        return build_error_response(ServiceUnavailableError("the database is unavailable"))
    return HttpResponse(status=HTTPStatus.OK)
