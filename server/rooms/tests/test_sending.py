import pytest

from config.tests.concurrency import run_concurrently
from engine.interface import LanguageDetection
from engine.languages import LangCode
from rooms.sending import send_message
from rooms.tests.factories import create_member


@pytest.mark.django_db(transaction=True)
def test_concurrent_sends_get_contiguous_sequences(send_text, room):
    senders = [create_member(room, "nl") for _ in range(8)]

    messages = run_concurrently(lambda sender: send_text("Hoi", sender), senders)

    assert sorted(message.sequence for message in messages) == list(range(1, 9))


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_message(room, owner):
    messages = run_concurrently(
        lambda text: send_message(room_id=room.id, sender=owner, client_id="client-1", text=text), ["Hoi"] * 8
    )

    assert {message.id for message in messages} == {room.messages.get().id}


def test_senders_can_share_client_id(room, owner, member):
    send_message(room_id=room.id, sender=owner, client_id="client-1", text="Hoi")

    message = send_message(room_id=room.id, sender=member, client_id="client-1", text="Cześć")

    assert message.text == "Cześć"


@pytest.mark.parametrize(
    ("home_language", "text", "expected_language"),
    [
        ("pl", "No dobra", "pl"),
        ("pl", "OK 👍 12:30 !!!", "pl"),
        ("nl", "haha haha haha", "nl"),
        ("nl", "Tot zo Nguyễn", "nl"),
        ("nl", "Ik ben morgen in Łódź", "nl"),
        ("nl", "Gdzie jest dworzec?", "pl"),
        ("nl", "https://example.com/where-is-the-station", "nl"),
        ("nl", "Dzisiaj wieczorem przyjadę trochę później.", "pl"),
        ("nl", "駅はどこですか？", "ja"),
        ("nl", "สถานีอยู่ที่ไหน", "th"),
        ("ja", "了解、明日10時集合", "ja"),
        ("ja", "请问车站在哪里？", "zh"),
        ("ko", "오늘 team meeting 있어요", "ko"),
        ("zh", "我明天去 meeting with the team", "zh"),
        ("ko", "I will be late for the meeting", "en"),
    ],
)
def test_only_a_full_foreign_sentence_overrides_home_language(send_text, room, home_language, text, expected_language):
    message = send_text(text, create_member(room, home_language))

    assert message.source_lang == expected_language


def test_uncertain_sentence_keeps_home_language(send_text, engine):
    engine.detect_language.return_value = LanguageDetection((LangCode.DE, LangCode.NL), confidence=0.7)

    assert send_text("Hier is de bus").source_lang == "nl"
