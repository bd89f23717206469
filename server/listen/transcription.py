from config.database import release_database_connection
from engine.errors import InvalidModelOutputError, NoSpeechError, RejectedAudioError
from engine.languages import LangCode
from engine.loader import get_engine
from listen.models import ListenChunkStatus
from listen.summaries import get_target_lang
from translation.models import Session, Speaker, Utterance
from translation.sessions import get_recent_texts


def interpret_audio(session: Session, audio: bytes) -> tuple[ListenChunkStatus, Utterance | None]:
    """Return a chunk's status and its unsaved utterance. Only a model outage raises, so that the app retries."""
    context = get_recent_texts(session)
    release_database_connection()
    try:
        source_text = get_engine().transcribe_audio(audio, LangCode(session.lang_a))
    except NoSpeechError:
        return ListenChunkStatus.SILENT, None
    except (RejectedAudioError, InvalidModelOutputError):
        return ListenChunkStatus.UNTRANSCRIBED, None

    utterance = Utterance(
        session=session,
        speaker=Speaker.SINGLE,
        source_text=source_text,
        source_lang=session.lang_a,
        translated_text=source_text,
        target_lang=session.lang_a,
    )
    try:
        translate_utterance(utterance, get_target_lang(session), context)
    except InvalidModelOutputError:
        return ListenChunkStatus.UNTRANSLATED, utterance
    return ListenChunkStatus.TRANSLATED, utterance


def translate_utterance(utterance: Utterance, target_lang: LangCode, context: list[str]) -> None:
    if utterance.source_lang == target_lang:
        return
    translation = get_engine().translate_text(
        utterance.source_text, source_lang=LangCode(utterance.source_lang), target_lang=target_lang, context=context
    )
    utterance.translated_text = translation.text
    utterance.idiom_note = translation.idiom_note
    utterance.target_lang = target_lang
