import pytest
from channels.db import database_sync_to_async

from engine.interface import Translation
from rooms import services
from rooms.push import push_message

join_room = database_sync_to_async(services.join_room)
leave_room = database_sync_to_async(services.leave_room)
remove_member = database_sync_to_async(services.remove_member)


@pytest.fixture
async def owner_socket(open_socket, owner):
    return await open_socket(owner)


@pytest.fixture
async def member_socket(open_socket, member):
    return await open_socket(member)


async def test_removed_member_receives_only_removal(owner_socket, member_socket, room, owner, member):
    await remove_member(room_id=room.id, owner=owner, user_id=member.id)

    await owner_socket.send_text(room, "Geheim")

    assert await member_socket.receive_pushes() == [{"type": "member_removed", "roomId": str(room.id)}]


async def test_removed_member_cannot_send(member_socket, room, owner, member):
    await remove_member(room_id=room.id, owner=owner, user_id=member.id)

    reply = await member_socket.send_text(room, "Halo")

    assert reply["code"] == "not_a_member"


async def test_push_overtaken_by_removal_is_dropped(open_socket, send_text, room, owner, member):
    message = await database_sync_to_async(send_text)("Geheim")
    socket = await open_socket(member)
    await remove_member(room_id=room.id, owner=owner, user_id=member.id)

    await database_sync_to_async(push_message)(message, [member.id])

    assert [event["type"] for event in await socket.receive_pushes()] == ["member_removed"]


async def test_member_removed_during_translation_does_not_receive_it(
    owner_socket, member_socket, room, owner, member, engine
):
    def remove_member_then_translate(*args, **kwargs):
        services.remove_member(room_id=room.id, owner=owner, user_id=member.id)
        return Translation("Sekret")

    engine.translate_text.side_effect = remove_member_then_translate

    await owner_socket.send_text(room, "Geheim")

    assert [event["type"] for event in await member_socket.receive_pushes()] == ["message", "member_removed"]


async def test_member_who_rejoins_receives_messages_again(owner_socket, member_socket, room, member):
    await leave_room(room_id=room.id, user=member)
    await join_room(join_code=room.join_code, user=member)

    await owner_socket.send_text(room, "Welkom")

    event_types = [(await member_socket.receive_event())["type"] for _ in range(3)]
    assert event_types == ["member_removed", "room_changed", "message"]


async def test_join_pushes_room_changed(owner_socket, room, user):
    await join_room(join_code=room.join_code, user=user)

    assert await owner_socket.receive_pushes() == [{"type": "room_changed", "roomId": str(room.id)}]


async def test_leave_pushes_room_changed(owner_socket, room, member):
    await leave_room(room_id=room.id, user=member)

    assert await owner_socket.receive_pushes() == [{"type": "room_changed", "roomId": str(room.id)}]


async def test_ownership_transfer_pushes_room_changed(member_socket, room, owner, member):
    await database_sync_to_async(services.transfer_ownership)(room_id=room.id, owner=owner, new_owner_id=member.id)

    assert await member_socket.receive_pushes() == [{"type": "room_changed", "roomId": str(room.id)}]


async def test_deletion_pushes_room_deleted(member_socket, room, owner):
    await database_sync_to_async(services.delete_room)(room_id=room.id, owner=owner)

    assert await member_socket.receive_pushes() == [{"type": "room_deleted", "roomId": str(room.id)}]
