from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from config.tests.responses import get_error
from translation.models import Session, SessionState
from translation.sessions import build_default_title
from translation.tasks import delete_expired_sessions
from translation.tests.factories import SessionFactory, UtteranceFactory

pytestmark = pytest.mark.django_db


def get_past_time(hours):
    return timezone.now() - timedelta(hours=hours)


def test_save_titles_the_session_with_its_first_words(api_client, user):
    session = UtteranceFactory(session__user=user, source_text="Where is the station?").session
    UtteranceFactory(session=session)

    response = api_client.post(f"/sessions/{session.id}/save")

    assert response.status_code == 204
    assert Session.objects.values_list("state", "title").get() == (SessionState.SAVED, "Where is the station?")


def test_saving_again_keeps_title_and_end_time(api_client, user):
    session = SessionFactory(user=user, state=SessionState.SAVED, title="Renamed", ended_at=get_past_time(hours=1))
    UtteranceFactory(session=session)

    response = api_client.post(f"/sessions/{session.id}/save")

    assert response.status_code == 204
    assert Session.objects.values_list("title", "ended_at").get() == ("Renamed", session.ended_at)


def test_save_rejects_session_of_another_user(api_client):
    response = api_client.post(f"/sessions/{SessionFactory().id}/save")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("", ""),
        ("Soupe\n\ndu jour", "Soupe du jour"),
        ("Could you tell me how to get to the central station?", "Could you tell me how to get to the…"),
        ("駅" * 100, "駅" * 40 + "…"),
    ],
)
def test_default_title_is_one_short_line(text, expected_title):
    assert build_default_title(text) == expected_title


@pytest.mark.parametrize(
    ("state", "age_hours", "is_kept"),
    [(SessionState.ACTIVE, 23, True), (SessionState.ACTIVE, 24, False), (SessionState.SAVED, 24, True)],
)
def test_cleanup_deletes_only_unsaved_sessions_after_24_hours(state, age_hours, is_kept):
    with time_machine.travel(get_past_time(age_hours)):
        UtteranceFactory(session__state=state)

    delete_expired_sessions()

    assert Session.objects.exists() == is_kept


def test_cleanup_keeps_an_old_session_with_a_recent_turn(post_turn, user):
    with time_machine.travel(get_past_time(hours=30)):
        session = SessionFactory(user=user)
    post_turn(sessionId=session.id)

    delete_expired_sessions()

    assert Session.objects.contains(session)
