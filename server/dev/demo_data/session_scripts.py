"""The content of the saved demo sessions. All of it is model-translated."""

from datetime import timedelta
from typing import NamedTuple

from engine.languages import LangCode
from translation.models import SessionType, Speaker


class DemoLine(NamedTuple):
    source_text: str
    translated_text: str
    speaker: Speaker = Speaker.SINGLE
    idiom_note: str | None = None


class DemoSession(NamedTuple):
    type: SessionType
    title: str
    languages: tuple[LangCode, LangCode]
    age: timedelta
    duration: timedelta
    lines: list[DemoLine]
    overview: str | None = None
    window_summaries: tuple[str, ...] = ()


WAREHOUSE_MEETING = DemoSession(
    SessionType.LISTEN,
    "Warehouse meeting",
    (LangCode.NL, LangCode.EN),
    age=timedelta(hours=1),
    duration=timedelta(minutes=42),
    lines=[
        DemoLine("Goedemorgen allemaal, fijn dat jullie er zijn.", "Good morning, everyone. Glad you're here."),
        DemoLine(
            "Ik val maar met de deur in huis: we hebben twintig procent meer orders.",
            "I'll get straight to the point: orders are up twenty percent.",
            idiom_note="“Met de deur in huis vallen” (to fall in with the door) means to skip the preamble.",
        ),
        DemoLine("In februari openen we twee nieuwe inpaklijnen.", "We're opening two new packing lines in February."),
        DemoLine("Iedereen krijgt eerst een dag veiligheidstraining.", "Everyone gets a day of safety training first."),
        DemoLine("Daan maakt daar het rooster voor.", "Daan will draw up the schedule for that."),
        DemoLine(
            "Vanaf maart begint de nachtdienst een uur later.", "From March, the night shift starts an hour later."
        ),
        DemoLine("De bustijden worden daarop aangepast.", "The bus times will change to match."),
        DemoLine("Je loon voor de nachturen blijft hetzelfde.", "Your pay for the night hours stays the same."),
        DemoLine(
            "Zeg het uiterlijk vrijdag tegen je teamleider als dit een probleem voor je is.",
            "Tell your team lead by Friday if this is a problem for you.",
        ),
    ],
    overview=(
        "Orders are up 20%. Two new packing lines open in February, and everyone gets a day of safety training, "
        "which Daan will schedule. From March the night shift starts an hour later, for the same pay. "
        "Tell your team lead by Friday if that is a problem."
    ),
    window_summaries=(
        "Orders are up 20%, so two new packing lines open in February.",
        "Everyone gets safety training, and the night shift starts an hour later from March.",
        "Night pay stays the same. Report any problem to your team lead by Friday.",
    ),
)

ASKING_THE_WAY = DemoSession(
    SessionType.CONVERSATION,
    "Asking the way",
    (LangCode.EN, LangCode.VI),
    age=timedelta(hours=2),
    duration=timedelta(minutes=2),
    lines=[
        DemoLine("Excuse me, where is the station?", "Xin lỗi, nhà ga ở đâu ạ?", Speaker.A),
        DemoLine("Đi thẳng rồi rẽ trái ở ngã tư.", "Go straight, then turn left at the crossroads.", Speaker.B),
        DemoLine("Is it hard to find?", "Có khó tìm không ạ?", Speaker.A),
        DemoLine(
            "Không, dễ như ăn kẹo.",
            "No, it's very easy.",
            Speaker.B,
            idiom_note="Literally “as easy as eating candy”: it takes no effort at all.",
        ),
        DemoLine("Thank you so much!", "Cảm ơn bạn rất nhiều!", Speaker.A),
        DemoLine("Không có gì. Chúc bạn đi vui vẻ!", "You're welcome. Have a good trip!", Speaker.B),
    ],
)

FAMILY_DINNER = DemoSession(
    SessionType.CONVERSATION,
    "Dinner with the family",
    (LangCode.EN, LangCode.PL),
    age=timedelta(hours=24),
    duration=timedelta(minutes=25),
    lines=[
        DemoLine(
            "Thank you for having me. It smells wonderful.", "Dziękuję za zaproszenie. Pięknie pachnie.", Speaker.A
        ),
        DemoLine("Siadaj, zrobiłam pierogi z grzybami.", "Sit down, I've made mushroom pierogi.", Speaker.B),
        DemoLine("Are they difficult to make?", "Trudno je zrobić?", Speaker.A),
        DemoLine(
            "Skąd, to bułka z masłem.",
            "Not at all, it's really easy.",
            Speaker.B,
            idiom_note="“Bułka z masłem” (a bread roll with butter) is something that takes no effort.",
        ),
        DemoLine("Will you teach me some time?", "Nauczysz mnie kiedyś?", Speaker.A),
        DemoLine("Oczywiście! Przyjdź w niedzielę o drugiej.", "Of course! Come on Sunday at two.", Speaker.B),
        DemoLine("I'll bring an apple pie.", "Przyniosę szarlotkę.", Speaker.A),
        DemoLine("Świetnie. A teraz jedz, póki ciepłe.", "Lovely. Now eat while it's warm.", Speaker.B),
    ],
)

PHARMACY_VISIT = DemoSession(
    SessionType.VOICE,
    "At the pharmacy",
    (LangCode.EN, LangCode.NL),
    age=timedelta(hours=25),
    duration=timedelta(minutes=3),
    lines=[
        DemoLine(
            "I'm feeling a bit under the weather.",
            "Ik voel me niet zo lekker.",
            idiom_note="“Under the weather” betekent dat iemand zich een beetje ziek voelt.",
        ),
        DemoLine("Do you have anything for a sore throat?", "Heeft u iets tegen keelpijn?"),
        DemoLine("How many can I take a day?", "Hoeveel mag ik er per dag nemen?"),
    ],
)

PARENTS_EVENING = DemoSession(
    SessionType.LISTEN,
    "Parents’ evening",
    (LangCode.DE, LangCode.EN),
    age=timedelta(hours=27),
    duration=timedelta(minutes=65),
    lines=[
        DemoLine("Herzlich willkommen zum Elternabend der 4b.", "Welcome to the parents' evening for class 4b."),
        DemoLine("Die Klassenfahrt ist vom 12. bis 14. Mai.", "The class trip is from 12 to 14 May."),
        DemoLine("Bitte überweisen Sie 95 Euro bis zum 1. April.", "Please transfer 95 euros by 1 April."),
        DemoLine("Ab Februar unterrichtet Frau Keller Mathematik.", "From February, Ms Keller will teach maths."),
        DemoLine(
            "Beim Lesen müssen wir am Ball bleiben.",
            "We need to keep working on reading.",
            idiom_note="“Am Ball bleiben” (to stay on the ball) means to keep at something.",
        ),
        DemoLine("Zehn Minuten am Tag reichen schon.", "Ten minutes a day is enough."),
    ],
    overview=(
        "The class trip is from 12 to 14 May and costs €95, due by 1 April. Ms Keller teaches maths from February. "
        "Children should read for ten minutes a day."
    ),
    window_summaries=(
        "The class trip is from 12 to 14 May. Pay €95 by 1 April.",
        "Ms Keller teaches maths from February. Children should read every day.",
    ),
)

DEMO_SESSIONS = [WAREHOUSE_MEETING, ASKING_THE_WAY, FAMILY_DINNER, PHARMACY_VISIT, PARENTS_EVENING]
