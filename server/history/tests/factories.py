import factory

from translation.models import SessionState
from translation.tests.factories import SessionFactory


class SavedSessionFactory(SessionFactory):
    title = factory.Sequence(lambda index: f"Session {index}")
    state = SessionState.SAVED
