"""Finds web links and email addresses, which a translation must keep unchanged.

Where the end of a link is ambiguous the match stops early, because a match that included a
neighbouring word would reject every correct translation of that word.
"""

import re

# Latin, Cyrillic and Armenian. Chinese, Japanese, Korean and Thai words adjoin a link unspaced.
ALPHANUMERIC = r"0-9A-Za-z\u00c0-\u024f\u1e00-\u1eff\u0400-\u04ff\u0531-\u0556\u0561-\u0587"
DOMAIN = rf"(?:[{ALPHANUMERIC}-]+\.)+(?:[a-z]{{2,}}|[A-Z]{{2,}})"
HOST = rf"(?:{DOMAIN}|[{ALPHANUMERIC}.]*[{ALPHANUMERIC}])(?::[0-9]+)?"
PATH = rf"[/?#](?:[{ALPHANUMERIC}/#%&=+_~@:-]|[.?](?![A-Z]))*[{ALPHANUMERIC}/=]"
URL = rf"(?:(?i:https?)://{HOST}|(?i:www)\.{DOMAIN})(?:{PATH})?"
EMAIL_ATOM = rf"[{ALPHANUMERIC}][{ALPHANUMERIC}_%+-]{{0,63}}"
EMAIL_ADDRESS = rf"(?:{EMAIL_ATOM}\.){{0,8}}{EMAIL_ATOM}@{DOMAIN}"
LINK_PATTERN = re.compile(f"{URL}|{EMAIL_ADDRESS}")


def find_links(text: str) -> list[str]:
    return LINK_PATTERN.findall(text)


def remove_links(text: str) -> str:
    return LINK_PATTERN.sub(" ", text)


def contains_link(text: str, link: str) -> bool:
    return re.search(rf"(?<![0-9A-Za-z]){re.escape(link)}(?![0-9A-Za-z])", text) is not None
