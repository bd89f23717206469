import secrets
import unicodedata

JOIN_CODE_LENGTH = 6
# Omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. Without Z, no code is ZZZZZZ.
JOIN_CODE_ALPHABET = "ACDEFGHJKMNPQRTWXY34679"


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def normalize_join_code(typed_code: str) -> str:
    """Ignore case, separators, and the full-width forms that East Asian keyboards produce."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", typed_code))).upper()
