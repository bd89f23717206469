from itertools import cycle, islice

from config.tests.queries import count_queries
from engine.languages import LangCode
from rooms.models import MAX_ROOM_MEMBERS
from rooms.tests.factories import MembershipFactory, MessageFactory, create_member


def fill_room(room):
    for language in islice(cycle(LangCode), MAX_ROOM_MEMBERS - room.memberships.count()):
        create_member(room, language)


def test_send_query_count_is_same_for_2_and_50_members(send_text, room, member):
    send_text("Creates the rate limit counter")
    expected_count = count_queries(send_text, "Hoi")

    fill_room(room)

    assert count_queries(send_text, "Hoi") == expected_count


def test_send_query_count_is_same_for_1_and_30_rooms(send_text, owner, member):
    send_text("Creates the rate limit counter")
    expected_count = count_queries(send_text, "Hoi")

    MembershipFactory.create_batch(29, user=owner)

    assert count_queries(send_text, "Hoi") == expected_count


def test_room_list_query_count_is_same_for_2_and_50_members(member_client, room):
    MessageFactory(room=room)
    expected_count = count_queries(member_client.get, "/rooms")

    fill_room(room)
    MessageFactory(room=room)

    assert count_queries(member_client.get, "/rooms") == expected_count


def test_room_list_query_count_is_same_for_1_and_30_rooms(member_client, room, member):
    MessageFactory(room=room)
    expected_count = count_queries(member_client.get, "/rooms")

    for membership in MembershipFactory.create_batch(29, user=member):
        MessageFactory(room=membership.room)

    assert count_queries(member_client.get, "/rooms") == expected_count
