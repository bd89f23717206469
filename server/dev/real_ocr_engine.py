from PIL.Image import Image

from dev.fake_engine import FakeEngine
from engine.languages import LangCode
from engine.ocr.pipeline import run_ocr
from engine.ocr.results import OcrResult


class FakeEngineWithRealOcr(FakeEngine):
    """Text recognition needs no model server, so `npm run dev` uses the real one when Tesseract is installed."""

    def run_ocr(self, image: Image, language: LangCode | None) -> OcrResult:
        return run_ocr(image, language)
