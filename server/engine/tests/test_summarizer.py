import json
from functools import partial

import pytest

from engine.errors import InvalidModelOutputError
from engine.interface import Summary
from engine.languages import LangCode
from engine.tests.model_servers import build_completion, get_instructions, get_prompt_data


def build_summary_response(window_summary="Suben los pedidos.", overview="Habla Ana. Suben los pedidos."):
    return build_completion(json.dumps({"window_summary": window_summary, "overview": overview}))


@pytest.fixture
def summarize_transcript(production_engine, llm_server):
    llm_server.set_responses(build_summary_response())
    return partial(
        production_engine.summarize_transcript, "Orders are up.", previous_overview="Habla Ana.", language=LangCode.ES
    )


def test_returns_window_summary_and_overview(summarize_transcript):
    assert summarize_transcript() == Summary("Suben los pedidos.", "Habla Ana. Suben los pedidos.")


def test_prompt_holds_previous_overview_and_window(summarize_transcript, llm_server):
    summarize_transcript()

    assert get_prompt_data(llm_server.requests[0]) == {
        "previous_overview": "Habla Ana.",
        "transcript": "Orders are up.",
    }


def test_instructions_name_output_language(summarize_transcript, llm_server):
    summarize_transcript()

    assert "Write in Spanish" in get_instructions(llm_server.requests[0])


@pytest.mark.parametrize("fields", [{"window_summary": ""}, {"overview": ""}, {"overview": "pedidos " * 40}])
def test_rejects_invalid_summary(summarize_transcript, llm_server, fields):
    llm_server.set_responses(build_summary_response(**fields))

    with pytest.raises(InvalidModelOutputError):
        summarize_transcript()
