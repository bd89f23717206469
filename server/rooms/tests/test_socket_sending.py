from unittest.mock import ANY, Mock

import pytest
from django.db import OperationalError

from rooms.models import Message
from translation.models import MAX_TEXT_LENGTH


async def test_ack_carries_stored_message(open_socket, room, owner):
    socket = await open_socket(owner)

    ack = await socket.send_text(room, "Goedemorgen", client_id="client-7")

    assert ack == {
        "type": "ack",
        "clientId": "client-7",
        "message": {
            "id": str((await Message.objects.aget()).id),
            "roomId": str(room.id),
            "sequence": 1,
            "senderId": str(owner.id),
            "senderName": "Sanne",
            "clientId": "client-7",
            "text": "Goedemorgen",
            "sourceLang": "nl",
            "translations": {},
            "translationStatus": None,
            "idiomNote": None,
            "sentAt": ANY,
        },
    }


async def test_member_receives_original_then_translation(open_socket, room, owner, member):
    owner_socket = await open_socket(owner)
    member_socket = await open_socket(member)

    await owner_socket.send_text(room, "Goedemorgen")

    messages = [event["message"] for event in await member_socket.receive_pushes()]
    assert [(message["translationStatus"], message["translations"]) for message in messages] == [
        ("pending", {}),
        ("translated", {"pl": "[pl] Goedemorgen"}),
    ]


async def test_senders_other_device_receives_only_original(open_socket, room, owner, member):
    first_socket = await open_socket(owner)
    second_socket = await open_socket(owner)

    ack = await first_socket.send_text(room, "Goedemorgen")

    assert await second_socket.receive_pushes() == [{"type": "message", "message": ack["message"]}]


async def test_retry_after_lost_ack_returns_first_message(open_socket, room, owner):
    socket = await open_socket(owner)
    first_ack = await socket.send_text(room, "Goedemorgen")

    second_ack = await socket.send_text(room, "Goedemorgen")

    assert second_ack == first_ack
    assert await Message.objects.acount() == 1


async def test_pipelined_sends_keep_their_order(open_socket, room, owner):
    socket = await open_socket(owner)

    for text in "123":
        await socket.send_event({"type": "send", "roomId": str(room.id), "clientId": text, "text": text})

    messages = [(await socket.receive_reply())["message"] for _ in range(3)]
    assert [(message["sequence"], message["text"]) for message in messages] == [(1, "1"), (2, "2"), (3, "3")]


@pytest.mark.parametrize("character", ["a", "😀", "e\u0301"], ids=["ascii", "emoji", "decomposed"])
async def test_longest_message_is_accepted(open_socket, room, owner, character):
    socket = await open_socket(owner)

    ack = await socket.send_text(room, character * MAX_TEXT_LENGTH)

    assert len(ack["message"]["text"]) == MAX_TEXT_LENGTH


@pytest.mark.parametrize(
    "text",
    ["a" * (MAX_TEXT_LENGTH + 1), "😀" * (MAX_TEXT_LENGTH + 1), " \n\u3000", "a\0b", "\ud83d", None, ["a"]],
    ids=["too_long", "too_many_emoji", "spaces", "nul", "lone_surrogate", "null", "list"],
)
async def test_invalid_text_gets_error_with_client_id(open_socket, room, owner, text):
    socket = await open_socket(owner)

    reply = await socket.send_text(room, text, client_id="client-7")

    assert reply == {"type": "error", "code": "invalid_request", "detail": ANY, "clientId": "client-7"}


@pytest.mark.parametrize(
    "frame",
    [{"text": text} for text in ["", "{", "[]", "{}", '{"type": []}', '{"type": "send"}', "[" * 10_000]]
    + [{"bytes": b"\xff"}],
)
async def test_malformed_frame_gets_error_and_socket_stays_open(open_socket, owner, frame):
    socket = await open_socket(owner)

    await socket.send_input({"type": "websocket.receive", **frame})

    assert await socket.receive_reply() == {"type": "error", "code": "invalid_request", "detail": ANY, "clientId": None}
    assert (await socket.exchange_heartbeat())["type"] == "heartbeat_ack"


async def test_non_member_cannot_send(open_socket, room, user):
    socket = await open_socket(user)

    reply = await socket.send_text(room, "Hello")

    assert reply["code"] == "not_a_member"
    assert not await Message.objects.aexists()


async def test_sends_are_rate_limited(open_socket, room, owner, settings):
    settings.RATE_LIMIT_OVERRIDES = {"send_message": 1}
    socket = await open_socket(owner)
    await socket.send_text(room, "Een", client_id="client-1")

    reply = await socket.send_text(room, "Twee", client_id="client-2")

    assert (reply["code"], reply["clientId"]) == ("rate_limited", "client-2")


async def test_database_failure_gets_retryable_error(open_socket, room, owner, monkeypatch):
    socket = await open_socket(owner)
    monkeypatch.setattr("rooms.event_handlers.resolve_token", Mock(side_effect=OperationalError))

    reply = await socket.send_text(room, "Goedemorgen", client_id="client-7")

    assert (reply["code"], reply["clientId"]) == ("service_unavailable", "client-7")
