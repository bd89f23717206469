"""Demo data, one module per feature. Every seed function is idempotent and keeps a developer's changes."""

from django.db import transaction

from dev.demo_data.accounts import seed_accounts
from dev.demo_data.photos import seed_photo_session
from dev.demo_data.rooms import seed_rooms
from dev.demo_data.sessions import seed_saved_sessions


@transaction.atomic
def seed_demo_data() -> None:
    users_by_name = seed_accounts()
    seed_saved_sessions(users_by_name)
    seed_photo_session(users_by_name)
    seed_rooms(users_by_name)
