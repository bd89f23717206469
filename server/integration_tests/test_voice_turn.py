"""A recorded clip through the ASGI application and the production engine to the configured model servers."""

from uuid import uuid4

import httpx
import pytest

from accounts.tokens import issue_token
from config.asgi import application
from engine.tests.audio_clips import STATION_M4A

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]

FILES = {"audio": ("clip.m4a", STATION_M4A, "audio/mp4")}


@pytest.fixture
def http_client(user):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(application),
        base_url="https://testserver",
        headers={"Authorization": f"Bearer {issue_token(user)}"},
    )


@pytest.mark.parametrize("source_field", [{"sourceLang": "en"}, {}], ids=["given source", "detected source"])
async def test_recorded_clip_becomes_utterance(http_client, source_field):
    turn = {"id": str(uuid4()), "sessionId": str(uuid4()), "sessionType": "voice", "speaker": "single"}

    response = await http_client.post("/utterances", data={**turn, **source_field, "targetLang": "vi"}, files=FILES)

    assert response.status_code == 200, response.text
    utterance = response.json()["utterance"]
    assert "station" in utterance["sourceText"].lower()
    assert utterance["sourceLang"] == "en"
    assert utterance["translatedText"] not in {"", utterance["sourceText"]}


async def test_recorded_clip_becomes_transcription(http_client):
    response = await http_client.post("/transcriptions", data={"language": "en"}, files=FILES)

    assert response.status_code == 200, response.text
    assert "station" in response.json()["text"].lower()
