"""Account events for the apps that accounts must not import.

Each is sent inside the transaction that makes the change, with `sender=User`. A receiver's writes are
atomic with that change, and it defers pushes and tasks with `transaction.on_commit`.
"""

from django.dispatch import Signal

# Arguments: `user` and `token_ids`, a list of DeviceToken ids.
tokens_revoked = Signal()

# Arguments: `user`, already saved with the new home language.
home_language_changed = Signal()

# Arguments: `user`. Sent during the request, for whatever must take effect at once.
account_deletion_requested = Signal()

# Arguments: `user`. Sent by the erasure task just before the user row and its cascade are deleted.
account_erasing = Signal()
