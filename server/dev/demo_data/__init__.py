"""Demo data, one module per feature. Every seed function is idempotent and keeps a developer's changes."""

from django.db import transaction

from dev.demo_data.accounts import seed_accounts
from dev.demo_data.conversations import seed_conversations
from dev.demo_data.rooms import seed_rooms


@transaction.atomic
def seed_demo_data() -> None:
    users_by_name = seed_accounts()
    seed_conversations(users_by_name)
    seed_rooms(users_by_name)
