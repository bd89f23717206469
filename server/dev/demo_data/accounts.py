from typing import NamedTuple

from accounts.models import User
from engine.languages import LangCode


class Login(NamedTuple):
    email: str
    display_name: str
    home_language: LangCode


TEST_LOGINS = [
    Login("sanne@example.com", "Sanne", LangCode.EN),
    Login("daan@example.com", "Daan", LangCode.NL),
    Login("kasia@example.com", "Kasia", LangCode.PL),
    Login("piotr@example.com", "Piotr", LangCode.PL),
    Login("minh@example.com", "Minh", LangCode.VI),
    Login("olena@example.com", "Olena", LangCode.UK),
]


def seed_accounts() -> dict[str, User]:
    """Return the test users by their original display name."""
    return {
        login.display_name: User.objects.get_or_create(email=login.email, defaults=login._asdict())[0]
        for login in TEST_LOGINS
    }
