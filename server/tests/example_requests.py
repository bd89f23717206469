"""One valid request per API operation, for the objects of create_account_data."""

from dataclasses import dataclass, field
from http import HTTPStatus

from django.core.files.uploadedfile import SimpleUploadedFile

from dev.french_menu import MENU_IMAGE_PATH

PUBLIC_OPERATIONS = {"POST /auth/request-code", "POST /auth/verify"}


@dataclass
class ExampleRequest:
    path_parameters: dict = field(default_factory=dict)
    body: dict | None = None
    body_format: str = "json"
    other_user_status: HTTPStatus = HTTPStatus.NOT_FOUND


def build_example_requests(data):
    return build_caller_requests() | build_session_requests(data) | build_room_requests(data)


def build_caller_requests():
    """These name no object, so another user's request applies to that user's own account."""
    audio = SimpleUploadedFile("clip.m4a", b"audio")
    return {
        "POST /auth/sign-out": ExampleRequest(other_user_status=HTTPStatus.NO_CONTENT),
        "GET /profile": ExampleRequest(other_user_status=HTTPStatus.OK),
        "PATCH /profile": ExampleRequest(body={"displayName": "Kasia"}, other_user_status=HTTPStatus.OK),
        "DELETE /profile": ExampleRequest(other_user_status=HTTPStatus.NO_CONTENT),
        "POST /transcriptions": ExampleRequest({}, {"audio": audio}, "multipart", HTTPStatus.OK),
        "GET /sessions": ExampleRequest(other_user_status=HTTPStatus.OK),
        "GET /rooms": ExampleRequest(other_user_status=HTTPStatus.OK),
        "POST /rooms": ExampleRequest(body={"name": "Family"}, other_user_status=HTTPStatus.CREATED),
        "POST /ws": ExampleRequest(other_user_status=HTTPStatus.BAD_REQUEST),
    }


def build_session_requests(data):
    session, listen_session, scan = (
        {"id": data.utterance.session_id},
        {"id": data.listen_session.id},
        {"id": data.scan.id},
    )
    audio = SimpleUploadedFile("clip.m4a", b"audio")
    image = SimpleUploadedFile("menu.jpg", MENU_IMAGE_PATH.read_bytes())
    turn = {"sessionType": "conversation", "speaker": "A", "sourceLang": "en", "targetLang": "nl", "text": "Hello"}
    upload = {**scan, "sessionId": data.scan.session_id, "targetLang": "en", "image": image}
    chunk = {"number": 0, "offsetMs": 0, "durationMs": 1000}
    return {
        "POST /utterances": ExampleRequest(body={**turn, "id": data.utterance.id, "sessionId": session["id"]}),
        "GET /sessions/{id}": ExampleRequest(session),
        "PATCH /sessions/{id}": ExampleRequest(session, {"title": "Renamed"}),
        "DELETE /sessions/{id}": ExampleRequest(session),
        "POST /sessions/{id}/save": ExampleRequest(session),
        "POST /scans": ExampleRequest({}, upload, "multipart"),
        "GET /scans/{id}": ExampleRequest(scan),
        "GET /scans/{id}/image": ExampleRequest(scan),
        "POST /scans/{id}/language": ExampleRequest(scan, {"sourceLang": "it"}),
        "POST /scans/{id}/retry": ExampleRequest(scan),
        "POST /listen-sessions": ExampleRequest(body={**listen_session, "sourceLang": "en"}),
        "GET /listen-sessions/{id}": ExampleRequest(listen_session),
        "POST /listen-sessions/{id}/chunks": ExampleRequest(listen_session, {**chunk, "audio": audio}, "multipart"),
        "POST /listen-sessions/{id}/gaps": ExampleRequest(listen_session, chunk),
        "POST /listen-sessions/{id}/summary": ExampleRequest(listen_session),
        "POST /listen-sessions/{id}/stop": ExampleRequest(listen_session),
    }


def build_room_requests(data):
    room = {"room_id": data.room.id}
    return {
        "POST /rooms/join": ExampleRequest(body={"joinCode": "ZZZZZZ"}),
        "GET /rooms/{room_id}": ExampleRequest(room),
        "DELETE /rooms/{room_id}": ExampleRequest(room),
        "POST /rooms/{room_id}/join-code": ExampleRequest(room),
        "PUT /rooms/{room_id}/owner": ExampleRequest(room, {"userId": data.member.id}),
        "POST /rooms/{room_id}/leave": ExampleRequest(room),
        "GET /rooms/{room_id}/members": ExampleRequest(room),
        "DELETE /rooms/{room_id}/members/{user_id}": ExampleRequest({**room, "user_id": data.member.id}),
        "GET /rooms/{room_id}/removed-members": ExampleRequest(room),
        "DELETE /rooms/{room_id}/removed-members/{user_id}": ExampleRequest(
            {**room, "user_id": data.removed_member.id}
        ),
        "GET /rooms/{room_id}/messages": ExampleRequest(room),
        "POST /rooms/{room_id}/read": ExampleRequest(room, {"messageId": data.message.id}),
        "POST /messages/lookup": ExampleRequest(body={"ids": [data.message.id]}, other_user_status=HTTPStatus.OK),
        "POST /messages/{message_id}/translate": ExampleRequest({"message_id": data.message.id}),
    }
