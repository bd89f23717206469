import pytest

from engine.llm import LanguageModel
from engine.production import ProductionEngine
from engine.speech import SpeechModel
from engine.tests.model_servers import ScriptedServer, build_transcript_response, translate_to_uppercase


@pytest.fixture
def llm_server():
    return ScriptedServer(translate_to_uppercase)


@pytest.fixture
def speech_server():
    return ScriptedServer(build_transcript_response(" Where is the station?\n"))


@pytest.fixture
def production_engine(llm_server, speech_server):
    return ProductionEngine(LanguageModel(llm_server.client, "llm"), SpeechModel(speech_server.client, "whisper"))
