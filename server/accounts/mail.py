import tomllib
from pathlib import Path

from django.core.mail import send_mail

from accounts.errors import EmailNotSentError

TEXTS_BY_LANGUAGE = tomllib.loads(Path(__file__).with_name("sign_in_mail.toml").read_text(encoding="utf-8"))


def send_sign_in_mail(*, email: str, code: str, language: str) -> None:
    texts = TEXTS_BY_LANGUAGE[language]
    try:
        send_mail(
            subject=texts["subject"].format(code=code),
            message=f"{texts['instruction']}\n\n{code}\n\n{texts['footer']}\n",
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:
        raise EmailNotSentError(f"SMTP delivery failed with {type(error).__name__}") from error
