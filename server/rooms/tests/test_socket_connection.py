import pytest
from channels.db import database_sync_to_async

from accounts.tokens import resolve_token, revoke_tokens
from rooms.consumers import CLOSE_CODE_IDLE, CLOSE_CODE_NOT_AUTHENTICATED
from rooms.tests.factories import MessageFactory
from rooms.tests.sockets import RoomSocket


@database_sync_to_async
def revoke_socket_token(socket):
    token = resolve_token(socket.raw_token)
    revoke_tokens(user=token.user, token_ids=[token.id])


@pytest.mark.parametrize("raw_token", ["", "unknown"])
async def test_socket_without_valid_token_is_closed(transactional_db, raw_token):
    socket = RoomSocket(raw_token)

    await socket.connect()

    assert await socket.receive_close_code() == CLOSE_CODE_NOT_AUTHENTICATED


async def test_revoking_token_closes_its_socket(open_socket, user):
    socket = await open_socket(user)

    await revoke_socket_token(socket)

    assert await socket.receive_close_code() == CLOSE_CODE_NOT_AUTHENTICATED


async def test_revoking_token_keeps_other_devices_socket_open(open_socket, user):
    other_socket = await open_socket(user)

    await revoke_socket_token(await open_socket(user))

    assert (await other_socket.exchange_heartbeat())["type"] == "heartbeat_ack"


@pytest.mark.parametrize("event", [{"type": "heartbeat"}, {"type": "send"}, "malformed"])
async def test_any_frame_closes_socket_after_lost_revocation_push(open_socket, member, event):
    socket = await open_socket(member)
    await member.device_tokens.all().adelete()

    await socket.send_event(event)

    assert await socket.receive_close_code() == CLOSE_CODE_NOT_AUTHENTICATED


async def test_idle_socket_is_closed(open_socket, user, monkeypatch):
    socket = await open_socket(user)
    monkeypatch.setattr("rooms.consumers.IDLE_TIMEOUT_SECONDS", 0.01)

    await socket.exchange_heartbeat()

    assert await socket.receive_close_code() == CLOSE_CODE_IDLE


async def test_heartbeat_reveals_lost_message_push(open_socket, room, member):
    socket = await open_socket(member)
    await database_sync_to_async(MessageFactory)(room=room)

    reply = await socket.exchange_heartbeat()

    assert reply["rooms"] == [{"id": str(room.id), "lastSequence": 1, "lastReadSequence": 0, "historyVersion": 0}]


async def test_heartbeat_reveals_lost_removal_push(open_socket, room, member):
    socket = await open_socket(member)
    await member.memberships.all().adelete()

    reply = await socket.exchange_heartbeat()

    assert reply["rooms"] == []
