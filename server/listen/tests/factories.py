import factory

from engine.languages import LangCode
from listen.models import ListenChunk, ListenChunkStatus, SummaryState
from translation.models import SessionType, Speaker
from translation.tests.factories import SessionFactory, UtteranceFactory

CHUNK_DURATION_MS = 10_000


class ListenSessionFactory(SessionFactory):
    type = SessionType.LISTEN
    lang_b = LangCode.ES


class ListenChunkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ListenChunk

    session = factory.SubFactory(ListenSessionFactory)
    number = factory.LazyAttribute(lambda chunk: chunk.session.listen_chunks.count())
    offset_ms = factory.LazyAttribute(lambda chunk: chunk.number * CHUNK_DURATION_MS)
    duration_ms = CHUNK_DURATION_MS
    status = ListenChunkStatus.TRANSLATED
    summary_state = SummaryState.UNREQUESTED
    utterance = factory.SubFactory(UtteranceFactory, session=factory.SelfAttribute("..session"), speaker=Speaker.SINGLE)
