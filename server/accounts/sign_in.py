import string
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from accounts.errors import EmailDomainNotAllowedError, InvalidCodeError
from accounts.mail import send_sign_in_mail
from accounts.models import SignInCode, User
from accounts.rate_limits import RateLimit, enforce_rate_limit
from accounts.tokens import issue_token
from config.database import release_database_connection

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)  # sign_in_mail.toml states this value.
MAX_CODE_ATTEMPTS = 5
CODE_REQUESTS_PER_EMAIL = RateLimit("code_requests_per_email", max_count=5, window=timedelta(minutes=30))
# Sized for a full room of colleagues who sign in from one office address.
CODE_REQUESTS_PER_ADDRESS = RateLimit("code_requests_per_address", max_count=60, window=timedelta(minutes=30))


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def hash_code(*, email: str, code: str) -> str:
    # Keyed with SECRET_KEY, because an unkeyed digest of six digits is reversed by enumeration.
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()


def check_email_domain(email: str) -> None:
    domain = email.rpartition("@")[2]
    if settings.ALLOWED_EMAIL_DOMAINS and domain not in settings.ALLOWED_EMAIL_DOMAINS:
        raise EmailDomainNotAllowedError(f"{domain=} is not in ALLOWED_EMAIL_DOMAINS")


def request_code(*, email: str, language: str, client_address: str) -> None:
    check_email_domain(email)
    enforce_rate_limit(CODE_REQUESTS_PER_ADDRESS, client_address)
    enforce_rate_limit(CODE_REQUESTS_PER_EMAIL, email)

    code = get_random_string(CODE_LENGTH, string.digits)
    release_database_connection()
    # Sent before it is stored, so that a failed delivery leaves the previous code valid.
    send_sign_in_mail(email=email, code=code, language=language)
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "digest": hash_code(email=email, code=code),
            "attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )


def verify_code(*, email: str, code: str) -> SignInResult:
    """Consume the code and sign in a new device. The first sign-in creates the user."""
    unexpired_codes = SignInCode.objects.filter(email=email, expires_at__gt=timezone.now())
    # One conditional UPDATE, committed before the comparison, so that concurrent guesses cannot exceed the limit.
    if not unexpired_codes.filter(attempt_count__lt=MAX_CODE_ATTEMPTS).update(attempt_count=F("attempt_count") + 1):
        raise InvalidCodeError

    with transaction.atomic():
        deleted_count, _ = unexpired_codes.filter(digest=hash_code(email=email, code=code)).delete()
        if not deleted_count:
            raise InvalidCodeError
        user, _ = User.objects.get_or_create(email=email)
        return SignInResult(token=issue_token(user), user=user)
