import factory

from accounts.tests.factories import UserFactory
from engine.languages import LangCode
from translation.models import Session, SessionType, Speaker, Utterance


class SessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Session

    user = factory.SubFactory(UserFactory)
    type = SessionType.CONVERSATION
    lang_a = LangCode.EN
    lang_b = LangCode.NL


class UtteranceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Utterance

    session = factory.SubFactory(SessionFactory)
    speaker = Speaker.A
    source_text = factory.Sequence(lambda index: f"Sentence {index}")
    source_lang = LangCode.EN
    translated_text = factory.Sequence(lambda index: f"Zin {index}")
    target_lang = LangCode.NL
