from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class SubjectLineEmailBackend(BaseEmailBackend):
    """Prints each mail's subject, which holds the sign-in code, instead of sending the mail."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            print(f"Sign-in mail to {', '.join(message.to)}: {message.subject}", flush=True)
        return len(email_messages)
