"""The three P3 worksheets whose answered photos are in the app's dev/samples."""

from functools import cache
from uuid import uuid4

from sqlalchemy.orm import Session

from leklek.children.models import Child
from leklek.context import AppContext
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.practice_sheet.types import SheetQuestion
from leklek.worksheets.banks import load_bank
from leklek.worksheets.pdf.document import RenderedWorksheet, render_worksheet
from leklek.worksheets.service import store_worksheet
from leklek.worksheets.sources.built_in import CALCULATE
from leklek.worksheets.types import WorksheetContent

ANSWERS_BY_TOPIC = {
    "maths.subtraction_borrowing": {
        "72 − 38": "34",
        "403 − 156": "247",
        "820 − 475": "345",
        "600 − 289": "311",
    },
    "maths.addition_carrying": {
        "58 + 27": "85",
        "346 + 278": "624",
        "469 + 135": "604",
        "1275 + 846": "2121",
    },
    "maths.like_fractions": {"2/7 + 3/7": "5/7", "8/9 − 4/9": "4/9"},
}


def list_bank_questions(topic_codes: list[str], locale: Locale) -> list[SheetQuestion]:
    return [
        SheetQuestion(topic_code=code, **vars(question))
        for code in topic_codes
        for question in load_bank(code, Grade.P3, locale)[:15:3]
    ]


def list_sample_questions(subject: Subject, locale: Locale) -> list[SheetQuestion]:
    if subject is Subject.ENGLISH:
        return list_bank_questions(["english.simple_past", "english.plurals"], locale)
    if subject is Subject.CHINESE:
        return list_bank_questions(["chinese.measure_words", "chinese.confusable_characters"], locale)
    return [
        SheetQuestion(
            topic_code=code, instruction=CALCULATE.get_text(locale), text=f"{calculation} = _", answer=answer
        )
        for code, answers in ANSWERS_BY_TOPIC.items()
        for calculation, answer in answers.items()
    ]


@cache
def render_sample_worksheet(subject: Subject) -> RenderedWorksheet:
    # The photos fix each sheet's code and language, whatever the account's language is.
    locale = Locale.ZH_HANT if subject is Subject.CHINESE else Locale.EN
    questions = tuple(list_sample_questions(subject, locale))
    return render_worksheet(WorksheetContent(f"DEMO{subject.upper()}", subject, Grade.P3, locale, questions))


def add_sample_worksheets(context: AppContext, session: Session, child: Child) -> None:
    """Give `child` the three unanswered worksheets. An account can hold them only once."""
    for subject in reversed(Subject):
        store_worksheet(session, context.media, child, uuid4(), render_sample_worksheet(subject))
