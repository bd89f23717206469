"""Recognizes single lines with the Tesseract program."""

import csv
import os
import subprocess
from collections.abc import Sequence
from functools import cache
from io import BytesIO
from pathlib import Path
from statistics import fmean
from tempfile import TemporaryDirectory

import numpy as np
from cv2.typing import MatLike
from PIL import Image

from engine.errors import EngineUnavailableError
from engine.interface import BACKGROUND_TIMEOUT_SECONDS
from engine.languages import LangCode
from engine.ocr.line_images import extract_ink, remove_border_ink
from engine.ocr.prediction import Prediction
from engine.ocr.text import normalize_text

PADDING_PIXELS = 10
SINGLE_LINE_OPTIONS = ("--psm", "7", "-c", "tessedit_do_invert=0", "-c", "preserve_interword_spaces=1")
# Thai is scored per character instead of per word, which rates even noise at about 0.7.
THAI_CONFIDENCE_RANGE = (0.65, 0.96)
PACKS = {
    LangCode.EN: "eng",
    LangCode.NL: "nld",
    LangCode.VI: "vie",
    LangCode.FR: "fra",
    LangCode.DE: "deu",
    LangCode.ES: "spa",
    LangCode.PT: "por",
    LangCode.ZH: "chi_sim",
    LangCode.JA: "jpn",
    LangCode.KO: "kor",
    LangCode.TH: "tha",
    LangCode.ID: "ind",
    LangCode.PL: "pol",
    LangCode.RO: "ron",
    LangCode.UK: "ukr",
    LangCode.HU: "hun",
    LangCode.RU: "rus",
    LangCode.BG: "bul",
    LangCode.LV: "lav",
    LangCode.TR: "tur",
    LangCode.IT: "ita",
    LangCode.CA: "cat",
    LangCode.HY: "hye",
}


def run_tesseract(*arguments: str, stdin: bytes = b"") -> str:
    # With OpenMP threads, Tesseract is ten times slower on a busy machine.
    environment = {**os.environ, "OMP_THREAD_LIMIT": "1"}
    try:
        return subprocess.check_output(
            ["tesseract", *arguments],
            input=stdin,
            stderr=subprocess.DEVNULL,
            env=environment,
            timeout=BACKGROUND_TIMEOUT_SECONDS,
        ).decode()
    except (OSError, subprocess.SubprocessError) as error:
        raise EngineUnavailableError(f"tesseract failed: {error}") from error


@cache
def list_installed_languages() -> frozenset[LangCode]:
    installed_packs = run_tesseract("--list-langs").splitlines()
    return frozenset(language for language, pack in PACKS.items() if pack in installed_packs)


def format_packs(languages: Sequence[LangCode]) -> str:
    return "+".join(PACKS[language] for language in languages)


def encode_tiff(line_images: Sequence[MatLike]) -> bytes:
    """Encode each line as one page of black text on white."""
    first_page, *other_pages = (
        Image.fromarray(255 - np.pad(remove_border_ink(extract_ink(image)), PADDING_PIXELS)) for image in line_images
    )
    buffer = BytesIO()
    first_page.save(buffer, "TIFF", save_all=True, append_images=other_pages)
    return buffer.getvalue()


def parse_confidences(tsv: str, page_count: int) -> list[float]:
    """Return each page's mean confidence per character, from 0 to 1."""
    pages: list[list[float]] = [[] for _ in range(page_count)]
    for word in csv.DictReader(tsv.splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE):
        pages[int(word["page_num"]) - 1] += [float(word["conf"]) / 100] * len(word["text"].strip())
    return [fmean(confidences or [0.0]) for confidences in pages]


def calibrate_confidence(confidence: float, language: LangCode) -> float:
    if language != LangCode.TH:
        return confidence
    return float(np.interp(confidence, THAI_CONFIDENCE_RANGE, [0, 1]))


def recognize_lines(line_images: Sequence[MatLike], languages: Sequence[LangCode]) -> list[Prediction]:
    """Run one process. `languages` starts with the main one; the others apply to words that it cannot read."""
    if not line_images:
        return []
    # Both formats are needed: only TSV has confidences, and it loses the spacing of Thai and Korean.
    with TemporaryDirectory() as output_directory:
        output_path = Path(output_directory) / "lines"
        arguments = ("stdin", str(output_path), "-l", format_packs(languages), *SINGLE_LINE_OPTIONS, "txt", "tsv")
        run_tesseract(*arguments, stdin=encode_tiff(line_images))
        texts = output_path.with_suffix(".txt").read_text("utf-8").split("\f")[: len(line_images)]
        confidences = parse_confidences(output_path.with_suffix(".tsv").read_text("utf-8"), len(line_images))
    return [
        Prediction(normalize_text(text), calibrate_confidence(confidence, languages[0]))
        for text, confidence in zip(texts, confidences, strict=True)
    ]
