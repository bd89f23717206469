import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from listen.tests.factories import CHUNK_DURATION_MS, ListenSessionFactory


@pytest.fixture
def session(user):
    return ListenSessionFactory(user=user)


@pytest.fixture
def upload_chunk(api_client, session):
    def post_chunk(number, **fields):
        body = {
            "number": number,
            "offsetMs": number * CHUNK_DURATION_MS,
            "durationMs": CHUNK_DURATION_MS,
            "audio": SimpleUploadedFile("chunk.wav", b"audio"),
        }
        return api_client.post(f"/listen-sessions/{session.id}/chunks", body | fields, format="multipart")

    return post_chunk


@pytest.fixture
def post_and_poll(api_client, session, django_capture_on_commit_callbacks):
    """Return a function that posts an action, runs its background task and returns the polled session."""

    def run_action(action):
        with django_capture_on_commit_callbacks(execute=True):
            api_client.post(f"/listen-sessions/{session.id}/{action}")
        return api_client.get(f"/listen-sessions/{session.id}").json()

    return run_action
