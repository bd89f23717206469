"""Gives every failed request the body `{code, detail}`."""

import json
import logging
from http import HTTPStatus

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from config.errors import (
    ApiError,
    InvalidRequestError,
    NotAuthenticatedError,
    NotFoundError,
    PermissionDeniedError,
    RequestTooLargeError,
    ServerError,
    ServiceUnavailableError,
)
from translation.errors import API_ERROR_BY_ENGINE_ERROR

logger = logging.getLogger(__name__)

# The first match applies, so APIException follows its subclasses.
API_ERROR_BY_EXCEPTION: dict[type[Exception], type[ApiError]] = {
    **API_ERROR_BY_ENGINE_ERROR,
    Http404: NotFoundError,
    RecursionError: InvalidRequestError,  # Raised by json.loads for deeply nested input.
    RequestDataTooBig: RequestTooLargeError,
    exceptions.NotAuthenticated: NotAuthenticatedError,
    exceptions.AuthenticationFailed: NotAuthenticatedError,
    exceptions.PermissionDenied: PermissionDeniedError,
    exceptions.NotFound: NotFoundError,
    exceptions.APIException: InvalidRequestError,
}


def convert_to_api_error(exception: Exception) -> ApiError | None:
    """Return the error to report to the client, or None when `exception` is a bug."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return InvalidRequestError(json.dumps(exception.detail))
    if isinstance(exception, OperationalError | InterfaceError):
        return ServiceUnavailableError("the database is unavailable")
    for exception_class, error_class in API_ERROR_BY_EXCEPTION.items():
        if isinstance(exception, exception_class):
            return error_class(str(exception))
    return None


def handle_api_exception(exception: Exception, context: object) -> Response | None:
    error = convert_to_api_error(exception)
    if error is None:
        return None
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("request failed with code=%s: %s", error.code, exception)
    status_code = exception.status_code if isinstance(exception, exceptions.APIException) else error.status_code
    return Response(error.build_body(), status=status_code, headers=error.build_headers())


def build_error_response(error: ApiError) -> JsonResponse:
    return JsonResponse(error.build_body(), status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(InvalidRequestError(f"request rejected with {type(exception).__name__}"))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(NotFoundError("no endpoint matches the request path"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ServerError("unhandled exception; see the server log"))
