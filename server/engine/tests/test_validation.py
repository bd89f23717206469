import time
from unittest.mock import Mock

import pytest

from engine.errors import InvalidModelOutputError
from engine.tests.model_servers import build_translation_response
from engine.validation import clean_output, retry_invalid_output, validate_output


@pytest.mark.parametrize(
    "output",
    [
        "Bahnhof " * 40,
        "Wo ist der " + "der, " * 40,
        "Wo ist der Bahnhof? " * 6,
        "车站" * 40,
        "あ" * 40,
        "สถานี" * 40,
        "Ja " + "😅" * 40,
    ],
)
def test_rejects_looping_output(output):
    with pytest.raises(InvalidModelOutputError):
        validate_output(output, "Where is the station?")


@pytest.mark.parametrize(
    ("source_text", "output"),
    [
        ("no " * 40, "không " * 40),
        ("ha" * 15, "哈" * 30),
        ("I love you! " * 10, "我爱你！" * 10),
        ("Come on, come on, come on!", "Komm schon, komm schon, komm schon!"),
        ("lol", "hahahahaha"),
        ("one nonillion", "1" + ",000" * 10),
    ],
)
def test_accepts_repetition_that_source_explains(production_engine, llm_server, source_text, output):
    llm_server.set_responses(build_translation_response(output))

    translation = production_engine.translate_text(source_text, source_lang="en", target_lang="de")

    assert translation.text == output.strip()


def test_does_not_retry_after_deadline():
    generate_output = Mock(side_effect=InvalidModelOutputError)

    with pytest.raises(InvalidModelOutputError):
        retry_invalid_output(generate_output, (0.0, 0.5), deadline=time.monotonic())

    assert generate_output.call_count == 1


def test_clean_output_removes_control_characters():
    assert clean_output(" Hal\x00lo\x1b\nWelt ") == "Hallo\nWelt"
