"""Checks that model output passes before it is stored or spoken."""

import logging
import re
import time
import unicodedata
from collections.abc import Callable
from typing import TypeVar

from engine.errors import InvalidModelOutputError

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

# A shorter run is ordinary language, such as "hahaha" or "sooooo".
MIN_LOOP_LENGTH = 24
MIN_ALLOWED_REPETITIONS = 3
# Matches characters rather than words, because Chinese, Japanese and Thai have no spaces.
REPETITION_PATTERN = re.compile(r"(.{1,120}?)\1{2,}")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


def retry_invalid_output(
    generate_output: Callable[[float], Result], temperatures: tuple[float, float], deadline: float
) -> Result:
    """Call `generate_output(temperature)`, and once more if its output is invalid before `deadline`."""
    first_temperature, retry_temperature = temperatures
    try:
        return generate_output(first_temperature)
    except InvalidModelOutputError as error:
        if time.monotonic() >= deadline:
            raise
        logger.warning("retrying invalid model output: %s", error)
    return generate_output(retry_temperature)


def clean_output(text: str) -> str:
    return unicodedata.normalize("NFC", CONTROL_CHARACTER_PATTERN.sub("", text)).strip()


def has_content(text: str) -> bool:
    return any(character.isalnum() for character in text)


def count_repetitions(text: str, min_run_length: int = 0) -> int:
    """Return how often one phrase occurs in a row, ignoring case, spaces and punctuation."""
    characters = "".join(
        character for character in text.casefold() if unicodedata.category(character).startswith(("L", "N", "S"))
    )
    repetition_counts = [
        len(run[0]) // len(run[1])
        for run in REPETITION_PATTERN.finditer(characters)
        if len(run[0]) >= min_run_length and not run[1].isdigit()
    ]
    return max(repetition_counts, default=0)


def validate_repetitions(output: str, allowed_count: int) -> None:
    repetition_count = count_repetitions(output, MIN_LOOP_LENGTH)
    if repetition_count > allowed_count:
        raise InvalidModelOutputError(f"{repetition_count=} exceeds {allowed_count=}")


def validate_output(output: str, source_text: str) -> None:
    """Reject `output` if it is empty, or repeats itself far more than `source_text` does."""
    if not has_content(output):
        raise InvalidModelOutputError(f"output of length {len(output)} has no letter or digit")
    validate_repetitions(output, max(MIN_ALLOWED_REPETITIONS, 2 * count_repetitions(source_text)))
