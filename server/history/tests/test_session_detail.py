from uuid import uuid4

import pytest

from config.tests.queries import count_queries
from history.tests.factories import SavedSessionFactory
from listen.models import ListenChunkStatus
from listen.tests.factories import ListenChunkFactory
from translation.models import MAX_TITLE_LENGTH, SessionType, Utterance
from translation.tests.factories import UtteranceFactory


@pytest.fixture
def conversation(user):
    return SavedSessionFactory(user=user)


@pytest.fixture
def listen_session(user):
    return SavedSessionFactory(user=user, type=SessionType.LISTEN, summary="Orders are up.")


def test_conversation_has_turns_in_order(api_client, conversation):
    utterances = UtteranceFactory.create_batch(3, session=conversation)

    detail = api_client.get(f"/sessions/{conversation.id}").json()

    assert [turn["id"] for turn in detail["utterances"]] == [str(utterance.id) for utterance in utterances]


def test_transcript_has_speech_and_gaps_in_order(api_client, listen_session):
    ListenChunkFactory(session=listen_session, number=2)
    ListenChunkFactory(session=listen_session, number=1, status=ListenChunkStatus.SILENT, utterance=None)
    ListenChunkFactory(session=listen_session, number=0, status=ListenChunkStatus.INTERRUPTED, utterance=None)

    detail = api_client.get(f"/sessions/{listen_session.id}").json()

    assert [chunk["status"] for chunk in detail["listenChunks"]] == ["interrupted", "translated"]
    assert detail["utterances"] == []


def test_listen_session_has_overview_and_window_summaries(api_client, listen_session):
    listen_session.summary_chunks.create(window_start=listen_session.started_at, text="Welcome.")

    detail = api_client.get(f"/sessions/{listen_session.id}").json()

    assert detail["summary"] == "Orders are up."
    assert [chunk["text"] for chunk in detail["summaryChunks"]] == ["Welcome."]


def test_detail_is_compressed(api_client, listen_session):
    ListenChunkFactory.create_batch(5, session=listen_session)

    response = api_client.get(f"/sessions/{listen_session.id}", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_query_count_does_not_grow_with_transcript(api_client, listen_session):
    expected_count = count_queries(api_client.get, f"/sessions/{listen_session.id}")
    ListenChunkFactory.create_batch(20, session=listen_session)

    assert count_queries(api_client.get, f"/sessions/{listen_session.id}") == expected_count


def test_rename_stores_trimmed_title(api_client, conversation):
    api_client.patch(f"/sessions/{conversation.id}", {"title": " Asking the way "})

    conversation.refresh_from_db()
    assert conversation.title == "Asking the way"


@pytest.mark.parametrize("title", ["", "   ", None, "a" * (MAX_TITLE_LENGTH + 1)])
def test_rename_rejects_invalid_title(api_client, conversation, title):
    response = api_client.patch(f"/sessions/{conversation.id}", {"title": title})

    assert response.json()["code"] == "invalid_request"


def test_rename_advances_updated_at(api_client, conversation):
    previous_updated_at = conversation.updated_at

    api_client.patch(f"/sessions/{conversation.id}", {"title": "Asking the way"})

    conversation.refresh_from_db()
    assert conversation.updated_at > previous_updated_at


def test_turn_after_saving_advances_updated_at(api_client, conversation):
    previous_updated_at = conversation.updated_at
    turn = {"sessionType": "conversation", "speaker": "A", "sourceLang": "en", "targetLang": "nl", "text": "Thanks"}

    api_client.post("/utterances", turn | {"id": uuid4(), "sessionId": conversation.id})

    conversation.refresh_from_db()
    assert conversation.updated_at > previous_updated_at


def test_delete_removes_content(api_client, listen_session):
    ListenChunkFactory(session=listen_session)

    response = api_client.delete(f"/sessions/{listen_session.id}")

    assert response.status_code == 204
    assert not Utterance.objects.exists()


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_session_of_another_user_is_not_found(api_client, method):
    response = api_client.generic(method, f"/sessions/{SavedSessionFactory().id}")

    assert response.status_code == 404
