from django.db.models import TextChoices


class LangCode(TextChoices):
    """ISO 639-1 codes. Model prompts use each label as the name of the language."""

    EN = "en", "English"
    NL = "nl", "Dutch"
    VI = "vi", "Vietnamese"
    FR = "fr", "French"
    DE = "de", "German"
    ES = "es", "Spanish"
    PT = "pt", "Portuguese"
    ZH = "zh", "Chinese"
    JA = "ja", "Japanese"
    KO = "ko", "Korean"
    TH = "th", "Thai"
    ID = "id", "Indonesian"
    PL = "pl", "Polish"
    RO = "ro", "Romanian"
    UK = "uk", "Ukrainian"
    HU = "hu", "Hungarian"
    RU = "ru", "Russian"
    BG = "bg", "Bulgarian"
    LV = "lv", "Latvian"
    TR = "tr", "Turkish"
    IT = "it", "Italian"
    CA = "ca", "Catalan"
    HY = "hy", "Armenian"


def get_language_name(code: str) -> str:
    return str(LangCode(code).label)
