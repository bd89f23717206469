"""An account with data in every app, for the tests that cover the whole server."""

from types import SimpleNamespace

from django.apps import apps
from django.utils import timezone

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from listen.tests.factories import ListenChunkFactory, ListenSessionFactory
from photos.tests.factories import PhotoScanFactory
from rooms.tests.factories import MessageFactory, RoomFactory, create_member
from translation.tests.factories import SessionFactory, UtteranceFactory

PRIVATE_TEXT = "private-text"


def create_account_data():
    """Return the user, a bearer token, and one of each object that the user owns."""
    user = UserFactory(email=f"{PRIVATE_TEXT}@example.com", display_name=PRIVATE_TEXT)
    session_fields = {"user": user, "title": PRIVATE_TEXT, "state": "saved"}
    room = RoomFactory(owner=user, name=PRIVATE_TEXT)
    return SimpleNamespace(
        user=user,
        token=issue_token(user),
        utterance=UtteranceFactory(session=SessionFactory(**session_fields), source_text=PRIVATE_TEXT),
        listen_session=create_listen_session(session_fields),
        scan=create_scan(session_fields),
        room=room,
        member=create_member(room, "pl"),
        removed_member=room.removed_members.create(user=UserFactory()).user,
        message=create_translated_message(room, user),
    )


def create_listen_session(session_fields):
    session = ListenSessionFactory(**session_fields, summary=PRIVATE_TEXT)
    ListenChunkFactory(session=session, utterance__source_text=PRIVATE_TEXT, summary_state=None)
    session.summary_chunks.create(window_start=timezone.now(), text=PRIVATE_TEXT)
    return session


def create_scan(session_fields):
    scan = PhotoScanFactory(
        session=SessionFactory(**session_fields, type="photo"), status="completed", source_lang="fr"
    )
    scan.blocks.create(
        index=0, text=PRIVATE_TEXT, x=0, y=0, w=1, h=1, angle=0, line_count=1, background_color="#ffffff"
    )
    return scan


def create_translated_message(room, sender):
    message = MessageFactory(room=room, sender=sender, text=PRIVATE_TEXT)
    message.translations.create(language="pl", status="translated", text=PRIVATE_TEXT)
    return message


def dump_rows():
    """Return every row of every model as text, by model label and primary key."""
    return {
        (model._meta.label, row[model._meta.pk.name]): str(row)
        for model in apps.get_models()
        for row in model._base_manager.values()
    }
