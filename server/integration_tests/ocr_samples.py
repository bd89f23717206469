"""The text of the images in ocr_images/, which were rendered in Noto Sans. The sentences are model-translated."""

from pathlib import Path

from PIL import Image

SENTENCES = {
    "en": "The library is closed every Monday morning.",
    "nl": "De bibliotheek is elke maandagochtend gesloten.",
    "vi": "Thư viện đóng cửa vào mỗi buổi sáng thứ Hai.",
    "fr": "La bibliothèque est fermée tous les lundis matin.",
    "de": "Die Bücherei ist jeden Montagmorgen geschlossen.",
    "es": "La biblioteca está cerrada los lunes por la mañana.",
    "pt": "A biblioteca não abre às segundas-feiras de manhã.",
    "zh": "图书馆每周一上午不对外开放。",
    "ja": "図書館は毎週月曜日の午前中はお休みです。",
    "ko": "도서관은 매주 월요일 오전에 문을 닫습니다.",
    "th": "ห้องสมุดปิดทำการทุกเช้าวันจันทร์",
    "id": "Perpustakaan tutup setiap hari Senin pagi.",
    "pl": "Biblioteka jest zamknięta w każdy poniedziałek rano.",
    "ro": "Biblioteca este închisă în fiecare luni dimineață.",
    "uk": "Бібліотека зачинена щопонеділка вранці.",
    "hu": "A könyvtár minden hétfő délelőtt zárva tart.",
    "ru": "Библиотека закрыта каждый понедельник утром.",
    "bg": "Библиотеката е затворена всеки понеделник сутрин.",
    "lv": "Bibliotēka ir slēgta katru pirmdienas rītu.",
    "tr": "Kütüphane her pazartesi sabahı kapalıdır.",
    "it": "La biblioteca è chiusa ogni lunedì mattina.",
    "ca": "La biblioteca està tancada cada dilluns al matí.",
    "hy": "Գրադարանը փակ է ամեն երկուշաբթի առավոտ",
}


def load_sample_image(name):
    return Image.open(Path(__file__).parent / "ocr_images" / f"{name}.png").convert("RGB")
