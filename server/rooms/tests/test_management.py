from unittest.mock import Mock

import pytest

from config.tests.responses import get_error
from rooms.models import MAX_ROOM_NAME_LENGTH, Message, MessageTranslation, Room
from rooms.tasks import erase_deleted_rooms
from rooms.tests.factories import MembershipFactory, MessageFactory

OWNER_REQUESTS = [
    ("delete", "/rooms/{room_id}"),
    ("post", "/rooms/{room_id}/join-code"),
    ("put", "/rooms/{room_id}/owner"),
    ("delete", "/rooms/{room_id}/members/{user_id}"),
    ("get", "/rooms/{room_id}/removed-members"),
    ("delete", "/rooms/{room_id}/removed-members/{user_id}"),
]


def test_creator_becomes_owner_and_only_member(api_client, user):
    response = api_client.post("/rooms", {"name": " Night shift "})

    room = response.json()
    assert response.status_code == 201
    assert (room["name"], room["ownerId"], room["memberCount"]) == ("Night shift", str(user.id), 1)


@pytest.mark.parametrize("name", ["", "  ", "a" * (MAX_ROOM_NAME_LENGTH + 1), "a\0"])
def test_create_room_rejects_invalid_name(api_client, name):
    response = api_client.post("/rooms", {"name": name})

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(("method", "path"), OWNER_REQUESTS)
def test_member_cannot_act_as_owner(member_client, room, member, method, path):
    send_request = getattr(member_client, method)

    response = send_request(path.format(room_id=room.id, user_id=member.id), {"userId": member.id})

    assert get_error(response) == (403, "permission_denied")


def test_member_lists_owner_first_then_by_name(member_client, room, member):
    MembershipFactory(room=room, user__display_name="minh", user__home_language="vi")

    members = member_client.get(f"/rooms/{room.id}/members").json()

    assert [(entry["displayName"], entry["role"], entry["language"]) for entry in members] == [
        ("Sanne", "owner", "nl"),
        ("minh", "member", "vi"),
        (member.display_name, "member", "pl"),
    ]


def test_member_leaves_room(member_client, room):
    response = member_client.post(f"/rooms/{room.id}/leave")

    assert response.status_code == 204
    assert member_client.get("/rooms").json() == []


def test_owner_cannot_leave_room(owner_client, room):
    response = owner_client.post(f"/rooms/{room.id}/leave")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_owner_cannot_remove_self(owner_client, room, owner):
    response = owner_client.delete(f"/rooms/{room.id}/members/{owner.id}")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_removed_member_loses_access(owner_client, member_client, room, member):
    owner_client.delete(f"/rooms/{room.id}/members/{member.id}")

    assert member_client.get("/rooms").json() == []
    assert member_client.get(f"/rooms/{room.id}/messages").json()["code"] == "not_a_member"


def test_owner_lists_removed_members(owner_client, room, member):
    owner_client.delete(f"/rooms/{room.id}/members/{member.id}")

    response = owner_client.get(f"/rooms/{room.id}/removed-members")

    assert response.json() == [{"userId": str(member.id), "displayName": member.display_name}]


def test_owner_cannot_remove_non_member(owner_client, room, user):
    response = owner_client.delete(f"/rooms/{room.id}/members/{user.id}")

    assert get_error(response) == (404, "not_found")


def test_transfer_makes_member_owner(owner_client, room, member):
    response = owner_client.put(f"/rooms/{room.id}/owner", {"userId": member.id})

    assert response.json()["ownerId"] == str(member.id)


def test_former_owner_can_leave_after_transfer(owner_client, room, member):
    owner_client.put(f"/rooms/{room.id}/owner", {"userId": member.id})

    assert owner_client.post(f"/rooms/{room.id}/leave").status_code == 204


def test_transfer_rejects_non_member(owner_client, room, user):
    response = owner_client.put(f"/rooms/{room.id}/owner", {"userId": user.id})

    assert get_error(response) == (404, "not_found")


def test_deleted_room_disappears_for_members(owner_client, member_client, room):
    owner_client.delete(f"/rooms/{room.id}")

    assert member_client.get("/rooms").json() == []


@pytest.mark.django_db(transaction=True)
def test_deleted_room_is_erased(owner_client, room, member, send_text):
    send_text("Goedemorgen")

    owner_client.delete(f"/rooms/{room.id}")

    assert [model.objects.count() for model in (Room, Message, MessageTranslation)] == [0, 0, 0]


@pytest.mark.django_db(transaction=True)
def test_periodic_task_erases_only_deleted_rooms_after_broker_failure(owner_client, room, monkeypatch):
    monkeypatch.setattr("rooms.tasks.ERASE_BATCH_SIZE", 2)
    monkeypatch.setattr(erase_deleted_rooms, "apply_async", Mock(side_effect=ConnectionError))
    MessageFactory.create_batch(5, room=room)
    other_message = MessageFactory()
    owner_client.delete(f"/rooms/{room.id}")

    erase_deleted_rooms()

    assert list(Message.objects.all()) == [other_message]
