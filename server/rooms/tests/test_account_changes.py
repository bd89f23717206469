from unittest.mock import Mock

import pytest
from channels.db import database_sync_to_async

from accounts.tasks import erase_account
from config.errors import NotAuthenticatedError
from config.tests.concurrency import run_concurrently
from engine.interface import Translation
from rooms.consumers import CLOSE_CODE_NOT_AUTHENTICATED
from rooms.models import Message, MessageTranslation
from rooms.services import create_room, join_room
from rooms.tasks import erase_deleted_rooms
from rooms.tests.factories import MessageFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def delayed_erasure(monkeypatch):
    monkeypatch.setattr(erase_account, "apply_async", Mock())


def test_page_is_translated_into_new_home_language(member_client, room, send_text):
    send_text("Goedemorgen")

    member_client.patch("/profile", {"homeLanguage": "de"})

    [message] = member_client.get(f"/rooms/{room.id}/messages").json()["messages"]
    assert message["translations"] == {"de": "[de] Goedemorgen"}


async def test_open_socket_follows_new_home_language(open_socket, member_client, member, send_text):
    socket = await open_socket(member)
    await database_sync_to_async(member_client.patch)("/profile", {"homeLanguage": "de"})

    await database_sync_to_async(send_text)("Goedemorgen")

    assert (await socket.receive_pushes())[-1]["message"]["translations"] == {"de": "[de] Goedemorgen"}


def test_join_that_overlaps_a_language_change_uses_the_new_language(api_client, room, user):
    api_client.patch("/profile", {"homeLanguage": "de"})

    join_room(join_code=room.join_code, user=user)

    assert user.memberships.get().language == "de"


def test_room_creation_that_overlaps_account_deletion_is_refused(api_client, user, delayed_erasure):
    api_client.delete("/profile")

    with pytest.raises(NotAuthenticatedError):
        create_room(name="Family", owner=user)


async def test_account_deletion_closes_socket_at_once(open_socket, member_client, member, delayed_erasure):
    socket = await open_socket(member)

    await database_sync_to_async(member_client.delete)("/profile")

    assert await socket.receive_close_code() == CLOSE_CODE_NOT_AUTHENTICATED


def test_account_deletion_deletes_owned_room_at_once(owner_client, member_client, delayed_erasure):
    owner_client.delete("/profile")

    assert member_client.get("/rooms").json() == []


def test_account_deletion_ends_membership_at_once(owner_client, member_client, room, delayed_erasure):
    member_client.delete("/profile")

    assert owner_client.get(f"/rooms/{room.id}").json()["memberCount"] == 1


def test_erasure_leaves_tombstone_with_no_sender_or_content(owner_client, member_client, room, member, send_text):
    send_text("Sekret", member)

    member_client.delete("/profile")

    [message] = owner_client.get(f"/rooms/{room.id}/messages").json()["messages"]
    assert {name for name, value in message.items() if value} == {"id", "roomId", "sequence", "sourceLang", "sentAt"}


def test_erasure_increments_history_version(owner_client, member_client, room, member):
    MessageFactory(room=room, sender=member)

    member_client.delete("/profile")

    assert owner_client.get(f"/rooms/{room.id}").json()["historyVersion"] == 1


def test_tombstone_is_neither_unread_nor_last_message(owner_client, member_client, room, member):
    own_message = MessageFactory(room=room)
    MessageFactory(room=room, sender=member)

    member_client.delete("/profile")

    summary = owner_client.get(f"/rooms/{room.id}").json()
    assert (summary["unreadCount"], summary["lastMessage"]["id"]) == (0, str(own_message.id))


def test_erasure_during_translation_leaves_no_translation(member_client, member, send_text, engine):
    def erase_sender_then_translate(*args, **kwargs):
        member_client.delete("/profile")
        return Translation("Geheim")

    engine.translate_text.side_effect = erase_sender_then_translate

    send_text("Sekret", member)

    assert not MessageTranslation.objects.exists()


def test_account_and_its_room_can_be_erased_concurrently(
    owner_client, owner, member, send_text, delayed_erasure, monkeypatch
):
    monkeypatch.setattr(erase_deleted_rooms, "apply_async", Mock())
    for _ in range(20):
        send_text("Hoi")
    owner_client.delete("/profile")

    run_concurrently(lambda task: task(), [erase_account.s(owner.id), erase_deleted_rooms.s()])

    assert not Message.objects.exists()
