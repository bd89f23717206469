from http import HTTPStatus

from config.errors import ApiError


class ListenLimitReachedError(ApiError):
    code = "listen_limit_reached"
    status_code = HTTPStatus.CONFLICT
