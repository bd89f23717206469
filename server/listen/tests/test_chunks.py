import pytest

from config.tests.concurrency import run_concurrently
from config.tests.queries import count_queries
from dev.fake_engine import FAKE_IDIOM_NOTE, FAKE_TRANSCRIPT
from engine.errors import (
    AudioTooLongError,
    EngineUnavailableError,
    InvalidModelOutputError,
    NoSpeechError,
    UnreadableAudioError,
)
from listen.models import MAX_RECORDING_MS
from listen.services import LISTEN_WRITES_PER_USER
from listen.tests.factories import ListenChunkFactory
from translation.models import Session, SessionState


def test_translates_chunk_into_home_language(upload_chunk):
    chunk = upload_chunk(0).json()

    assert chunk["status"] == "translated"
    assert chunk["utterance"]["translatedText"] == f"[es] {FAKE_TRANSCRIPT}"


def test_chunk_carries_idiom_note(upload_chunk, engine):
    engine.transcribe_audio.return_value = "It's raining cats and dogs."

    assert upload_chunk(0).json()["utterance"]["idiomNote"] == FAKE_IDIOM_NOTE


def test_earlier_chunks_are_context(upload_chunk, engine):
    engine.transcribe_audio.side_effect = ["One.", "Two.", "Three."]

    for number in range(3):
        upload_chunk(number)

    assert engine.translate_text.call_args.kwargs["context"] == ["One.", "Two."]


def test_speech_in_home_language_skips_translation(upload_chunk, session, engine):
    session.lang_b = session.lang_a
    session.save()

    chunk = upload_chunk(0).json()

    assert chunk["utterance"]["translatedText"] == FAKE_TRANSCRIPT
    engine.translate_text.assert_not_called()


def test_repeated_number_returns_first_chunk(upload_chunk, engine):
    first_chunk = upload_chunk(0).json()

    assert upload_chunk(0).json() == first_chunk
    assert engine.transcribe_audio.call_count == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_utterance(upload_chunk, session):
    responses = run_concurrently(upload_chunk, [0] * 4)

    assert {response.json()["utterance"]["id"] for response in responses} == {str(session.utterances.get().id)}


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [
        (NoSpeechError, "silent"),
        (UnreadableAudioError, "untranscribed"),
        (AudioTooLongError, "untranscribed"),
        (InvalidModelOutputError, "untranscribed"),
    ],
)
def test_chunk_without_transcript_is_marked(upload_chunk, engine, error, expected_status):
    engine.transcribe_audio.side_effect = error

    chunk = upload_chunk(0).json()

    assert (chunk["status"], chunk["utterance"]) == (expected_status, None)


def test_invalid_translation_keeps_original(upload_chunk, engine):
    engine.translate_text.side_effect = InvalidModelOutputError

    chunk = upload_chunk(0).json()

    assert chunk["status"] == "untranslated"
    assert (chunk["utterance"]["translatedText"], chunk["utterance"]["targetLang"]) == (FAKE_TRANSCRIPT, "en")


@pytest.mark.parametrize("method_name", ["transcribe_audio", "translate_text"])
def test_model_outage_leaves_number_free_for_retry(upload_chunk, session, engine, method_name):
    getattr(engine, method_name).side_effect = EngineUnavailableError

    response = upload_chunk(0)

    assert response.json()["code"] == "engine_unavailable"
    assert not session.listen_chunks.exists()


def test_records_interruption(api_client, session):
    gap = {"number": 3, "offsetMs": 30_000, "durationMs": 95_000}

    response = api_client.post(f"/listen-sessions/{session.id}/gaps", gap)

    assert response.json() == gap | {"status": "interrupted", "utterance": None}


def test_saved_session_accepts_late_chunk(api_client, session, upload_chunk, post_and_poll):
    upload_chunk(0)
    post_and_poll("stop")
    detail_before = api_client.get(f"/sessions/{session.id}").json()

    upload_chunk(1)

    detail_after = api_client.get(f"/sessions/{session.id}").json()
    assert len(detail_after["listenChunks"]) == 2
    assert detail_after["updatedAt"] != detail_before["updatedAt"]


def test_session_deleted_during_transcription_is_not_found(upload_chunk, engine):
    def delete_sessions(audio, language):
        Session.objects.all().delete()
        return FAKE_TRANSCRIPT

    engine.transcribe_audio.side_effect = delete_sessions

    assert upload_chunk(0).status_code == 404


def test_chunk_that_crosses_three_hours_saves_session(upload_chunk, session):
    chunk = upload_chunk(0, offsetMs=MAX_RECORDING_MS - 4000).json()

    session.refresh_from_db()
    assert chunk["durationMs"] == 4000
    assert session.state == SessionState.SAVED


@pytest.mark.parametrize("offset_ms", [MAX_RECORDING_MS, 10**20])
def test_rejects_chunk_after_three_hours(upload_chunk, engine, offset_ms):
    response = upload_chunk(0, offsetMs=offset_ms)

    assert response.json()["code"] == "listen_limit_reached"
    engine.transcribe_audio.assert_not_called()


@pytest.mark.parametrize("fields", [{"offsetMs": -1}, {"durationMs": "soon"}, {"audio": "text"}])
def test_rejects_malformed_chunk(upload_chunk, fields):
    assert upload_chunk(0, **fields).json()["code"] == "invalid_request"


def test_chunks_are_rate_limited(upload_chunk, settings):
    settings.RATE_LIMIT_OVERRIDES = {LISTEN_WRITES_PER_USER.name: 1}
    upload_chunk(0)

    assert upload_chunk(1).json()["code"] == "rate_limited"


def test_query_count_does_not_grow_with_transcript(upload_chunk, session):
    upload_chunk(0)
    expected_count = count_queries(upload_chunk, 1)
    ListenChunkFactory.create_batch(30, session=session)

    assert count_queries(upload_chunk, 32) == expected_count
