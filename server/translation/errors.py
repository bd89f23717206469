from http import HTTPStatus

from config.errors import ApiError
from engine import errors as engine_errors


class SameLanguageError(ApiError):
    code = "same_language"


class NoSpeechError(ApiError):
    code = "no_speech"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class AudioTooLongError(ApiError):
    code = "audio_too_long"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class AudioUnreadableError(ApiError):
    code = "audio_unreadable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class TranslationFailedError(ApiError):
    code = "translation_failed"
    status_code = HTTPStatus.BAD_GATEWAY


class EngineUnavailableError(ApiError):
    code = "engine_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


API_ERROR_BY_ENGINE_ERROR: dict[type[Exception], type[ApiError]] = {
    engine_errors.NoSpeechError: NoSpeechError,
    engine_errors.AudioTooLongError: AudioTooLongError,
    engine_errors.UnreadableAudioError: AudioUnreadableError,
    engine_errors.InvalidModelOutputError: TranslationFailedError,
    engine_errors.EngineUnavailableError: EngineUnavailableError,
}
