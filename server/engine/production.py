import time
from collections.abc import Iterator, Sequence

from django.conf import settings
from PIL.Image import Image

from engine.audio import prepare_speech_wav
from engine.detection import detect_language
from engine.interface import (
    BACKGROUND_TIMEOUT_SECONDS,
    REQUEST_TIMEOUT_SECONDS,
    LanguageDetection,
    Summary,
    Translation,
    TranslationEngine,
)
from engine.languages import LangCode
from engine.llm import LanguageModel
from engine.model_server import create_client
from engine.ocr.installation import validate_tesseract_installation
from engine.ocr.pipeline import run_ocr
from engine.ocr.results import OcrResult
from engine.speech import SpeechModel
from engine.summarizer import summarize_window
from engine.translator import Translator

MAX_CONTEXT_LENGTH = 1000


class ProductionEngine(TranslationEngine):
    def __init__(self, language_model: LanguageModel, speech_model: SpeechModel) -> None:
        self._language_model = language_model
        self._speech_model = speech_model

    def transcribe_audio(self, audio: bytes, language: LangCode | None) -> str:
        return self._speech_model.transcribe_wav(prepare_speech_wav(audio), language)

    def translate_text(
        self,
        text: str,
        *,
        source_lang: LangCode,
        target_lang: LangCode,
        context: Sequence[str] = (),
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
    ) -> Translation:
        deadline = time.monotonic() + timeout_seconds
        translator = Translator(
            self._language_model,
            source_lang,
            target_lang,
            context="\n".join(context)[-MAX_CONTEXT_LENGTH:],
            get_batch_deadline=lambda: deadline,
        )
        return next(translator.translate_texts([text]))

    def translate_blocks(
        self, blocks: Sequence[str], *, source_lang: LangCode, target_lang: LangCode, page_text: str
    ) -> Iterator[Translation]:
        translator = Translator(
            self._language_model,
            source_lang,
            target_lang,
            context=page_text[:MAX_CONTEXT_LENGTH],
            get_batch_deadline=lambda: time.monotonic() + BACKGROUND_TIMEOUT_SECONDS,
        )
        return translator.translate_texts(blocks)

    def detect_language(self, text: str) -> LanguageDetection:
        return detect_language(text)

    def summarize_transcript(self, window_text: str, *, previous_overview: str, language: LangCode) -> Summary:
        return summarize_window(self._language_model, window_text, previous_overview, language)

    def run_ocr(self, image: Image, language: LangCode | None) -> OcrResult:
        validate_tesseract_installation()
        return run_ocr(image, language)


def create_production_engine() -> ProductionEngine:
    return ProductionEngine(
        LanguageModel(create_client(settings.LLM_BASE_URL), settings.LLM_MODEL),
        SpeechModel(create_client(settings.SPEECH_BASE_URL), settings.SPEECH_MODEL),
    )
