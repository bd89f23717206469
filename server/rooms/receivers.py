from uuid import UUID

from django.db.models import QuerySet
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deletion_requested, account_erasing, home_language_changed, tokens_revoked
from rooms.models import MessageTranslation, Room
from rooms.push import push_room_changed, push_tokens_revoked
from rooms.services import end_membership, mark_room_deleted


def lock_rooms(rooms: QuerySet[Room]) -> list[Room]:
    # A fixed order prevents a deadlock between two accounts that share rooms.
    return list(rooms.select_for_update(no_key=True, of=["self"]).order_by("id"))


@receiver(tokens_revoked)
def close_revoked_sockets(user: User, token_ids: list[UUID], **kwargs: object) -> None:
    push_tokens_revoked(user.id, token_ids)


@receiver(home_language_changed)
def update_membership_languages(user: User, **kwargs: object) -> None:
    user.memberships.update(language=user.home_language)
    for room in Room.objects.filter(memberships__user=user):
        push_room_changed(room)


@receiver(account_deletion_requested)
def leave_all_rooms(user: User, **kwargs: object) -> None:
    for room in lock_rooms(Room.objects.filter(memberships__user=user)):
        if room.owner_id == user.id:
            mark_room_deleted(room)
        else:
            end_membership(room, user.id)


@receiver(account_erasing)
def replace_messages_with_tombstones(user: User, **kwargs: object) -> None:
    rooms = lock_rooms(Room.objects.filter(id__in=user.messages.values("room_id")))
    user.messages.update(sender=None, client_id=None, text="")
    MessageTranslation.objects.filter(message__room__in=rooms, message__sender=None).delete()
    for room in rooms:
        room.history_version += 1
        room.save(update_fields=["history_version"])
        push_room_changed(room)
