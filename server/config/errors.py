"""The API's error base class and generic errors. Each app declares its own in its errors.py."""

from http import HTTPStatus
from typing import ClassVar

from django.utils.module_loading import autodiscover_modules


class ApiError(Exception):
    """Reaches the client as `{code, detail}`. Every direct subclass adds its code to the OpenAPI enum ErrorCode.

    The message becomes `detail`. It is for developers, and never contains user text.
    """

    code: ClassVar[str]
    status_code: ClassVar[int] = HTTPStatus.BAD_REQUEST

    def build_body(self) -> dict[str, str]:
        return {"code": self.code, "detail": str(self)}

    def build_headers(self) -> dict[str, str]:
        return {}


def get_error_codes() -> list[str]:
    autodiscover_modules("errors")
    return sorted({error_class.code for error_class in ApiError.__subclasses__()})


class InvalidRequestError(ApiError):
    code = "invalid_request"


class NotAuthenticatedError(ApiError):
    code = "not_authenticated"
    status_code = HTTPStatus.UNAUTHORIZED

    def build_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class PermissionDeniedError(ApiError):
    code = "permission_denied"
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    code = "not_found"
    status_code = HTTPStatus.NOT_FOUND


class RequestTooLargeError(ApiError):
    code = "request_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RateLimitedError(ApiError):
    code = "rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, detail: str, retry_after_seconds: int) -> None:
        super().__init__(detail)
        self.retry_after_seconds = retry_after_seconds

    def build_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class ServerError(ApiError):
    code = "server_error"
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR


class ServiceUnavailableError(ApiError):
    code = "service_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
