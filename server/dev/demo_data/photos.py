from datetime import timedelta
from uuid import uuid5

from django.core.files.base import ContentFile
from django.utils import timezone

from accounts.models import User
from dev.french_menu import MENU_HEIGHT_PIXELS, MENU_IMAGE_PATH, MENU_WIDTH_PIXELS, build_menu_blocks
from engine.languages import LangCode
from photos.models import ScanStatus
from photos.processing import build_blocks
from translation.models import Session, SessionState, SessionType

MENU_TITLE = "Lunch in Lyon"
MENU_AGE = timedelta(days=1, hours=2)
# Model-translated, in the order of the menu's lines.
MENU_TRANSLATIONS = [
    "Today’s menu",
    "Onion soup €9",
    "Slow-cooked duck €21",
    "Mussels and fries €18",
    "Beef in red wine €24",
    "Apple tart €8",
    "Chocolate mousse €7",
]


def seed_photo_session(users_by_name: dict[str, User]) -> None:
    user = users_by_name["Sanne"]
    taken_at = timezone.now() - MENU_AGE
    session, is_new = user.sessions.get_or_create(
        id=uuid5(user.id, MENU_TITLE),
        defaults={
            "type": SessionType.PHOTO,
            "title": MENU_TITLE,
            "lang_a": LangCode.FR,
            "lang_b": LangCode.EN,
            "started_at": taken_at,
            "ended_at": taken_at,
            "state": SessionState.SAVED,
        },
    )
    if is_new:
        seed_menu_scan(session)


def seed_menu_scan(session: Session) -> None:
    scan = session.scans.create(
        image=ContentFile(MENU_IMAGE_PATH.read_bytes(), MENU_IMAGE_PATH.name),
        upright_width=MENU_WIDTH_PIXELS,
        upright_height=MENU_HEIGHT_PIXELS,
        status=ScanStatus.COMPLETED,
        source_lang=LangCode.FR,
        target_lang=LangCode.EN,
        created_at=session.started_at,
    )
    blocks = build_blocks(scan, build_menu_blocks(MENU_WIDTH_PIXELS, MENU_HEIGHT_PIXELS))
    for block, translation in zip(blocks, MENU_TRANSLATIONS, strict=True):
        block.translated = translation
        block.save()
