"""Errors raised by a TranslationEngine. Their messages never contain user text."""


class EngineError(Exception):
    pass


class EngineUnavailableError(EngineError):
    """A model server is unreachable, failing or too slow. The same call can succeed later."""


class InvalidModelOutputError(EngineError):
    """A model server responded, but produced no usable result for this input."""


class RejectedAudioError(EngineError):
    """The clip itself cannot be transcribed, so a retry gives the same result."""


class NoSpeechError(RejectedAudioError):
    pass


class AudioTooLongError(RejectedAudioError):
    pass


class UnreadableAudioError(RejectedAudioError):
    pass
