from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from engine.errors import EngineUnavailableError
from listen.tests.factories import ListenChunkFactory, ListenSessionFactory
from translation.tests.factories import SessionFactory


def test_start_targets_home_language(create_api_client):
    api_client = create_api_client(UserFactory(home_language="es"))
    session_id = str(uuid4())

    response = api_client.post("/listen-sessions", {"id": session_id, "sourceLang": "en"})

    assert response.json() == {
        "id": session_id,
        "state": "active",
        "sourceLang": "en",
        "targetLang": "es",
        "summaryStatus": "ready",
        "latestSummary": None,
        "overview": None,
    }


def test_repeated_start_returns_first_session(api_client, session):
    response = api_client.post("/listen-sessions", {"id": session.id, "sourceLang": "de"})

    assert response.json()["sourceLang"] == session.lang_a


def test_start_rejects_id_of_another_user(api_client):
    response = api_client.post("/listen-sessions", {"id": ListenSessionFactory().id, "sourceLang": "en"})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/chunks"), ("POST", "/gaps"), ("POST", "/summary"), ("POST", "/stop")]
)
def test_session_of_another_user_is_not_found(api_client, method, suffix):
    response = api_client.generic(method, f"/listen-sessions/{ListenSessionFactory().id}{suffix}")

    assert response.status_code == 404


def test_conversation_is_not_listen_session(api_client, user):
    response = api_client.post(f"/listen-sessions/{SessionFactory(user=user).id}/stop")

    assert response.status_code == 404


def test_stop_saves_before_final_summary_is_written(api_client, session):
    ListenChunkFactory(session=session)

    body = api_client.post(f"/listen-sessions/{session.id}/stop").json()

    assert (body["state"], body["summaryStatus"]) == ("saved", "pending")


def test_stop_writes_final_summary(upload_chunk, post_and_poll):
    upload_chunk(0)

    assert post_and_poll("stop")["overview"] == "[es] Where is the station?"


def test_stop_saves_during_model_outage(session, post_and_poll, engine):
    ListenChunkFactory(session=session)
    engine.summarize_transcript.side_effect = EngineUnavailableError

    assert post_and_poll("stop")["state"] == "saved"


def test_repeated_stop_changes_nothing(session, post_and_poll):
    ListenChunkFactory(session=session)
    first_body = post_and_poll("stop")

    assert post_and_poll("stop") == first_body


def test_stop_does_not_save_session_without_speech(post_and_poll):
    assert post_and_poll("stop")["state"] == "active"


def test_stopped_session_is_in_history_with_translated_title(api_client, upload_chunk, post_and_poll):
    upload_chunk(11)

    post_and_poll("stop")

    [row] = api_client.get("/sessions").json()["results"]
    assert (row["title"], row["durationMs"]) == ("[es] Where is the station?", 120_000)
