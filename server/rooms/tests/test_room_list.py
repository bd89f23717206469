import pytest

from rooms.tests.factories import MessageFactory, RoomFactory, create_member


def get_only_room(client):
    [room] = client.get("/rooms").json()
    return room


def test_room_list_omits_other_users_rooms(api_client, room):
    assert api_client.get("/rooms").json() == []


def test_room_list_starts_with_most_recently_active_room(owner_client, room, owner):
    RoomFactory(owner=owner, name="Older")
    MessageFactory(room=room)
    RoomFactory(owner=owner, name="Newer")

    assert [room["name"] for room in owner_client.get("/rooms").json()] == ["Newer", room.name, "Older"]


def test_room_counts_members_and_distinct_languages(member_client, room):
    create_member(room, "pl")
    create_member(room, "vi")

    summary = get_only_room(member_client)

    assert (summary["memberCount"], summary["languageCount"]) == (4, 3)


def test_only_owner_sees_join_code(owner_client, member_client, room):
    assert get_only_room(owner_client)["joinCode"] == room.join_code
    assert get_only_room(member_client)["joinCode"] is None


@pytest.mark.django_db(transaction=True)
def test_last_message_is_translated_on_demand(member_client, room):
    MessageFactory(room=room, text="Goedemorgen")
    MessageFactory(room=room, text="Tot straks")

    assert get_only_room(member_client)["lastMessage"]["translations"] == {"pl": "[pl] Tot straks"}


def test_unread_count_excludes_own_messages(member_client, room, member):
    MessageFactory.create_batch(2, room=room)
    MessageFactory(room=room, sender=member)

    assert get_only_room(member_client)["unreadCount"] == 2


def test_mark_read_leaves_later_messages_unread(member_client, room):
    messages = MessageFactory.create_batch(3, room=room)

    summary = member_client.post(f"/rooms/{room.id}/read", {"messageId": messages[1].id}).json()

    assert (summary["lastReadSequence"], summary["unreadCount"]) == (2, 1)


def test_read_position_never_moves_back(member_client, room):
    older_message, newer_message = MessageFactory.create_batch(2, room=room)
    member_client.post(f"/rooms/{room.id}/read", {"messageId": newer_message.id})

    summary = member_client.post(f"/rooms/{room.id}/read", {"messageId": older_message.id}).json()

    assert summary["lastReadSequence"] == newer_message.sequence


def test_mark_read_rejects_message_of_another_room(member_client, room):
    response = member_client.post(f"/rooms/{room.id}/read", {"messageId": MessageFactory().id})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
