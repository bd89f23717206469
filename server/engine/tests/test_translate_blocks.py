import json
from functools import partial

import pytest

from engine.batching import MAX_BATCH_SEGMENTS
from engine.interface import Translation
from engine.languages import LangCode
from engine.tests.model_servers import build_completion, get_prompt_data

MENU_ROWS = [f"Plat {number}" for number in range(3 * MAX_BATCH_SEGMENTS)]


@pytest.fixture
def translate_blocks(production_engine):
    return partial(
        production_engine.translate_blocks, source_lang=LangCode.FR, target_lang=LangCode.EN, page_text="Menu du jour"
    )


def test_maps_each_result_and_idiom_note_to_its_block(translate_blocks, llm_server):
    outputs = {
        "2": {"idiom_note": "A favourite.", "translation": "Our favourite"},
        "1": {"idiom_note": None, "translation": "Soup"},
    }
    llm_server.set_responses(build_completion(json.dumps(outputs)))

    translations = list(translate_blocks(["Soupe", "9 €", "Coup de cœur"]))

    assert translations == [Translation("Soup"), Translation("9 €"), Translation("Our favourite", "A favourite.")]


def test_keeps_block_order_across_batches(translate_blocks):
    translations = translate_blocks(MENU_ROWS)

    assert [translation.text for translation in translations] == [row.upper() for row in MENU_ROWS]


def test_every_batch_has_page_as_context(translate_blocks, llm_server):
    list(translate_blocks(MENU_ROWS))

    assert [get_prompt_data(request)["context"] for request in llm_server.requests] == ["Menu du jour"] * 3


def test_yields_first_block_before_requesting_second_batch(translate_blocks, llm_server):
    next(translate_blocks(MENU_ROWS))

    assert len(llm_server.requests) == 1
