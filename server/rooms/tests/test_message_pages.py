import pytest

from rooms.reading import PAGE_SIZE
from rooms.tests.factories import MessageFactory


@pytest.fixture
def get_page(owner_client, room):
    return lambda **query: owner_client.get(f"/rooms/{room.id}/messages", query).json()


def get_sequences(page):
    return [message["sequence"] for message in page["messages"]]


def test_empty_room_has_empty_page(get_page):
    assert get_page() == {"messages": [], "hasMore": False, "historyVersion": 0}


def test_default_page_has_newest_messages_oldest_first(get_page, room):
    MessageFactory.create_batch(PAGE_SIZE + 1, room=room)

    page = get_page()

    assert (get_sequences(page), page["hasMore"]) == (list(range(2, PAGE_SIZE + 2)), True)


def test_full_first_page_has_no_more(get_page, room):
    MessageFactory.create_batch(PAGE_SIZE, room=room)

    assert get_page()["hasMore"] is False


def test_page_before_message_has_older_messages(get_page, room):
    messages = MessageFactory.create_batch(4, room=room)

    assert get_sequences(get_page(before=messages[2].id)) == [1, 2]


def test_unread_page_starts_after_read_position(get_page, room):
    MessageFactory.create_batch(4, room=room)
    room.memberships.update(last_read_sequence=2)

    assert get_sequences(get_page(unread="true")) == [3, 4]


def test_resume_returns_all_missed_messages_in_order(get_page, room):
    last_received_message = MessageFactory(room=room)
    MessageFactory.create_batch(250, room=room)

    pages = [get_page(after=last_received_message.id)]
    while pages[-1]["hasMore"]:
        pages.append(get_page(after=pages[-1]["messages"][-1]["id"]))

    assert [sequence for page in pages for sequence in get_sequences(page)] == list(range(2, 252))


def test_page_rejects_cursor_from_another_room(get_page):
    assert get_page(after=MessageFactory().id)["code"] == "not_found"


def test_lookup_omits_messages_of_other_rooms(owner_client, room):
    own_message = MessageFactory(room=room)

    response = owner_client.post("/messages/lookup", {"ids": [own_message.id, MessageFactory().id]})

    assert [message["id"] for message in response.json()] == [str(own_message.id)]
