import unicodedata
from base64 import b64encode
from datetime import timedelta

import pytest
from django.utils import timezone

from config.tests.queries import count_queries
from history.filters import MAX_SEARCH_TERMS
from history.pagination import SessionPagination
from history.tests.factories import SavedSessionFactory
from translation.models import SessionType
from translation.tests.factories import SessionFactory, UtteranceFactory


def get_titles(response):
    return [row["title"] for row in response.json()["results"]]


def test_lists_every_type_newest_first(api_client, user):
    for session_type in SessionType:
        SavedSessionFactory(user=user, type=session_type)

    rows = api_client.get("/sessions").json()["results"]

    assert [row["type"] for row in rows] == SessionType.values[::-1]


def test_omits_unsaved_session(api_client, user):
    SessionFactory(user=user)

    assert api_client.get("/sessions").json() == {"results": [], "nextCursor": None}


@pytest.mark.parametrize("search", ["", "Private"])
def test_omits_session_of_another_user(api_client, search):
    SavedSessionFactory(title="Private")

    assert get_titles(api_client.get("/sessions", {"search": search})) == []


def test_row_has_duration(api_client, user):
    now = timezone.now()
    SavedSessionFactory(user=user, started_at=now - timedelta(minutes=42), ended_at=now)

    [row] = api_client.get("/sessions").json()["results"]

    assert row["durationMs"] == 42 * 60_000


def test_new_session_does_not_shift_next_page(api_client, user):
    oldest_session, *_ = SavedSessionFactory.create_batch(SessionPagination.page_size + 1, user=user)
    cursor = api_client.get("/sessions").json()["nextCursor"]
    SavedSessionFactory(user=user)

    response = api_client.get("/sessions", {"cursor": cursor})

    assert get_titles(response) == [oldest_session.title]
    assert response.json()["nextCursor"] is None


def test_rejects_cursor_whose_position_is_not_time(api_client):
    response = api_client.get("/sessions", {"cursor": b64encode(b"p=soon")})

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize("field_name", ["session__title", "session__summary", "source_text", "translated_text"])
def test_search_covers_field(api_client, user, field_name):
    UtteranceFactory(session=SavedSessionFactory(user=user))
    utterance = UtteranceFactory(session__user=user, session__state="saved", **{field_name: "The night shift"})

    [row] = api_client.get("/sessions", {"search": "night"}).json()["results"]

    assert row["id"] == str(utterance.session_id)


@pytest.mark.parametrize(
    ("title", "search"),
    [
        ("Warehouse meeting", " MEETING  ware"),
        ("Встреча на складе", "встреча"),
        ("Nhà ga ở đâu", "nha ga o dau"),
        ("Nhà ga ở đâu", unicodedata.normalize("NFD", "đâu")),
        ("Wyjazd do Łodzi", "lodzi"),
        ("İstanbul", "istanbul"),
        ("Parents’ evening", "parents'"),
        ("车站在哪里", "车站"),
        ("10% off", "10%"),
    ],
)
def test_search_matches_text_as_people_type_it(api_client, user, title, search):
    SavedSessionFactory(user=user, title="100 other words")
    SavedSessionFactory(user=user, title=title)

    assert get_titles(api_client.get("/sessions", {"search": search})) == [title]


def test_search_returns_session_once_with_all_turns_counted(api_client, user):
    session = SavedSessionFactory(user=user)
    UtteranceFactory.create_batch(2, session=session, source_text="The night shift")
    UtteranceFactory(session=session)

    [row] = api_client.get("/sessions", {"search": "night"}).json()["results"]

    assert row["utteranceCount"] == 3


def test_search_matches_terms_in_different_utterances(api_client, user):
    session = SavedSessionFactory(user=user, title="Meeting")
    UtteranceFactory(session=session, source_text="The night shift starts later.")
    UtteranceFactory(session=session, source_text="Your pay stays the same.")

    assert get_titles(api_client.get("/sessions", {"search": "night pay"})) == ["Meeting"]


def test_search_rejects_too_many_terms(api_client):
    response = api_client.get("/sessions", {"search": "word " * (MAX_SEARCH_TERMS + 1)})

    assert response.json()["code"] == "invalid_request"


def test_search_rejects_nul_character(api_client):
    assert api_client.get("/sessions", {"search": "a\x00"}).json()["code"] == "invalid_request"


def test_query_count_does_not_grow_with_history(api_client, user):
    SavedSessionFactory(user=user)
    expected_count = count_queries(api_client.get, "/sessions")
    SavedSessionFactory.create_batch(20, user=user)

    assert count_queries(api_client.get, "/sessions") == expected_count
