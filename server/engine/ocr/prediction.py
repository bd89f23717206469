from dataclasses import dataclass

# From this confidence on, no other recognizer or orientation is tried.
RELIABLE_CONFIDENCE = 0.88


@dataclass(frozen=True)
class Prediction:
    """The text of one line. `confidence` runs from 0 to 1 and is comparable between recognizers."""

    text: str
    confidence: float

    @property
    def is_reliable(self) -> bool:
        return self.confidence >= RELIABLE_CONFIDENCE


def select_most_confident(*predictions: Prediction) -> Prediction:
    return max(predictions, key=lambda prediction: prediction.confidence)
