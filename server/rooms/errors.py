from http import HTTPStatus
from uuid import UUID

from config.errors import ApiError


class RoomNotFoundError(ApiError):
    code = "room_not_found"
    status_code = HTTPStatus.NOT_FOUND


class NotAMemberError(ApiError):
    """Also raised for a deleted or unknown room, so that a non-member cannot tell whether it exists."""

    code = "not_a_member"
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, room_id: UUID) -> None:
        super().__init__(f"the caller is not a member of room_id={room_id}")


class RemovedFromRoomError(ApiError):
    code = "removed_from_room"
    status_code = HTTPStatus.FORBIDDEN


class RoomFullError(ApiError):
    code = "room_full"
    status_code = HTTPStatus.CONFLICT


class OwnerCannotLeaveError(ApiError):
    code = "owner_cannot_leave"
    status_code = HTTPStatus.CONFLICT
