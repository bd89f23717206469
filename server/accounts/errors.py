from http import HTTPStatus

from config.errors import ApiError


class InvalidCodeError(ApiError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired, already used or out of attempts")


class EmailDomainNotAllowedError(ApiError):
    code = "email_domain_not_allowed"
    status_code = HTTPStatus.FORBIDDEN


class EmailNotSentError(ApiError):
    code = "email_not_sent"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
