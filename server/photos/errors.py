from http import HTTPStatus

from config.errors import ApiError


class ImageUnsupportedError(ApiError):
    code = "image_unsupported"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImageUnreadableError(ApiError):
    code = "image_unreadable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImageTooLargeError(ApiError):
    code = "image_too_large"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
