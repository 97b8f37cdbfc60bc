"""Naming the likely cause of a wrong answer."""

from collections.abc import Sequence
from contextlib import suppress

from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Grade
from leklek.maths.answers import normalize_answer, normalize_input
from leklek.maths.limits import MAX_WORKING_LINE_COUNT, NotComputableError
from leklek.maths.questions.base import Question
from leklek.maths.questions.recognition import parse_question
from leklek.maths.solving import check_answer
from leklek.maths.types import AnswerCheck, Diagnosis, MistakeCause

# No explanation contains a number, so none can give an answer away.
_EXPLANATIONS = {
    MistakeCause.CARRY_DROPPED: LocalizedText(
        "A carried number may have gone missing.", "可能忘記了加上進位的數。"
    ),
    MistakeCause.BORROW_NOT_DEDUCTED: LocalizedText(
        "After borrowing, the digit you borrowed from may not have gone down.",
        "退位後，可能忘記了把被借的數位減少。",
    ),
    MistakeCause.SMALLER_FROM_LARGER: LocalizedText(
        "You may have taken the top digit from the bottom digit instead of borrowing.",
        "不夠減時，可能把上下的數字倒轉來減，沒有退位。",
    ),
    MistakeCause.DENOMINATORS_ADDED: LocalizedText(
        "You may have added or subtracted the denominators as well as the numerators.",
        "可能把分母也相加或相減了。",
    ),
    MistakeCause.NOT_SIMPLIFIED: LocalizedText(
        "The value is right, but it is not yet in the form that the question needs.",
        "數值正確，但還未化成題目要求的形式。",
    ),
    MistakeCause.LEFT_TO_RIGHT: LocalizedText(
        "You may have worked from left to right, but × and ÷ come before + and −.",
        "可能由左至右計算了，忘記了先乘除、後加減。",
    ),
    MistakeCause.DECIMAL_POINT: LocalizedText(
        "The decimal point may be in the wrong place.", "小數點的位置可能放錯了。"
    ),
    MistakeCause.SIGN: LocalizedText(
        "A sign may have been lost or turned round.", "可能有符號寫漏或弄反了。"
    ),
    MistakeCause.WRONG_OPERATION: LocalizedText(
        "You may have used a different operation. Look at the signs again.",
        "可能用錯了運算方法，再看清楚題目的符號。",
    ),
    MistakeCause.TIMES_TABLE: LocalizedText(
        "You may have slipped to a nearby line of the times table.", "可能記錯了乘法表，用了相鄰的口訣。"
    ),
    MistakeCause.PLACE_VALUE: LocalizedText(
        "Some digits may be in the wrong columns. Check the zeros that hold their places.",
        "數位可能對錯了，檢查有沒有寫漏或多寫補位的零。",
    ),
    MistakeCause.REMAINDER: LocalizedText(
        "Check the remainder. It is what is left over, and must be smaller than the divisor.",
        "請檢查餘數：它是分剩的數，而且必須比除數小。",
    ),
    MistakeCause.DIVISOR_NOT_INVERTED: LocalizedText(
        "You may not have turned the number after ÷ upside down before multiplying.",
        "把除法改為乘法時，可能沒有把除數的分子和分母對調。",
    ),
    MistakeCause.UNIT_CONVERSION: LocalizedText(
        "Check how many of the smaller unit make the larger unit, and whether to multiply or divide.",
        "可能記錯了單位之間的關係，或把乘和除弄反了。",
    ),
    MistakeCause.BRACKETS: LocalizedText(
        "The brackets may have been missed. Everything inside them belongs together.",
        "可能忽略了括號，括號內的各項要當作整體處理。",
    ),
}
_WRONG_LINE = LocalizedText("Your working first goes wrong at “{line}”.", "算式由「{line}」這行開始出錯。")


def diagnose_mistake(
    question_text: str, student_answer: str, grade: Grade, locale: Locale, working_lines: Sequence[str] = ()
) -> Diagnosis | None:
    """Return the slip that reproduces `student_answer` and the first wrong line; None if neither exists."""
    result = check_answer(question_text, student_answer, grade)
    if result not in (AnswerCheck.INCORRECT, AnswerCheck.WRONG_FORM):
        return None
    question = parse_question(question_text, grade)
    cause = (
        MistakeCause.NOT_SIMPLIFIED
        if result is AnswerCheck.WRONG_FORM
        else _find_cause(question, student_answer)
    )
    line_index = _find_wrong_line(question, working_lines)
    if cause:
        return Diagnosis(cause, _EXPLANATIONS[cause].get_text(locale), line_index)
    if line_index is not None:
        return Diagnosis(
            None, _WRONG_LINE.format_text(locale, line=working_lines[line_index].strip()), line_index
        )
    return None


def _find_cause(question: Question, student_answer: str) -> MistakeCause | None:
    try:
        return question.find_cause(normalize_answer(student_answer))
    except NotComputableError:
        return None


def _find_wrong_line(question: Question, working_lines: Sequence[str]) -> int | None:
    for index, line in enumerate(working_lines[:MAX_WORKING_LINE_COUNT]):
        # A line that cannot be read is not held against the child.
        with suppress(NotComputableError):
            if question.is_line_wrong(normalize_input(line)):
                return index
    return None
