import uuid

import pytest
from channels.db import aclose_old_connections, database_sync_to_async

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from rooms.sending import send_message
from rooms.tests.factories import RoomFactory, create_member
from rooms.tests.sockets import RoomSocket


@pytest.fixture
def owner(db):
    return UserFactory(display_name="Sanne", home_language="nl")


@pytest.fixture
def room(owner):
    return RoomFactory(owner=owner)


@pytest.fixture
def member(room):
    return create_member(room, "pl")


@pytest.fixture
def owner_client(create_api_client, owner):
    return create_api_client(owner)


@pytest.fixture
def member_client(create_api_client, member):
    return create_api_client(member)


@pytest.fixture
def send_text(room, owner):
    """Return a function that sends a message to `room`, by default as its owner."""
    return lambda text, sender=owner: send_message(
        room_id=room.id, sender=sender, client_id=uuid.uuid4().hex, text=text
    )


@pytest.fixture
async def open_socket(transactional_db):
    """Return a function that signs a user in on a new device and opens that device's socket."""
    sockets = []

    async def open_user_socket(user):
        socket = RoomSocket(await database_sync_to_async(issue_token)(user))
        sockets.append(socket)
        await socket.connect()
        await socket.exchange_heartbeat()
        return socket

    yield open_user_socket
    for socket in sockets:
        await socket.disconnect()
    await aclose_old_connections()
