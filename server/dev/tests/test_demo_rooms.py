import pytest

from accounts.models import User
from dev.demo_data.accounts import seed_accounts
from dev.demo_data.rooms import seed_rooms
from rooms.models import Membership
from rooms.reading import get_message_page
from rooms.room_list import list_rooms


@pytest.fixture(autouse=True)
def demo_rooms(db):
    seed_rooms(seed_accounts())


def test_seeding_again_leaves_four_rooms_with_unread_messages():
    seed_rooms(seed_accounts())

    rooms = list_rooms(User.objects.get(email="sanne@example.com"))

    assert [(room.name, room.unread_count) for room in rooms] == [
        ("Family", 2),
        ("Night shift", 1),
        ("Lisbon trip", 0),
        ("Neighbours", 0),
    ]


def test_every_member_has_every_translation():
    pages = map(get_message_page, Membership.objects.all())

    assert {message.translation_status for page in pages for message in page.messages} == {None, "translated"}
