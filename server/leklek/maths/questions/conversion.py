"""One number to rewrite: `6/8 = _`, `0.25 = _%`, `Write 3/4 as a decimal`."""

import re
from dataclasses import dataclass

from leklek.core.locale import LocalizedText
from leklek.core.school import Grade
from leklek.maths.answers import check_number, is_rounded_from, read_number
from leklek.maths.arithmetic.conversion import explain_conversion
from leklek.maths.arithmetic.slips import find_slip
from leklek.maths.notation.numbers import Number, NumberForm, build_number, is_terminating
from leklek.maths.notation.parser import parse_literal
from leklek.maths.questions.base import Question, get_fraction_form
from leklek.maths.steps import Working
from leklek.maths.types import AnswerCheck, MistakeCause

_FORM_NAMES = {
    LocalizedText("a decimal", "小數"): NumberForm.DECIMAL,
    LocalizedText("a percentage", "百分數"): NumberForm.PERCENTAGE,
    LocalizedText("a fraction", "分數"): NumberForm.FRACTION,
    LocalizedText("an improper fraction", "假分數"): NumberForm.FRACTION,
    LocalizedText("a mixed number", "帶分數"): NumberForm.MIXED,
}
_BLANK_FORMS = {"_%": NumberForm.PERCENTAGE, "_/_": NumberForm.FRACTION, "_ _/_": NumberForm.MIXED}

_WITH_BLANK = re.compile(r"(?P<source>[−\d./% ]+)(?:= ?(?P<blank>_|_%|(?:_ )?_/_)?)?")
_WITH_INSTRUCTION = re.compile(
    r"""(?:write|express|change|convert|把|將)
    (?P<source>[−\d./%\ ]+)
    (?:as|into|to|化為|化成)\ ?
    (?P<form_name>[^\d_=:.]+?)[\ _=:.。]*""",
    re.VERBOSE,
)


@dataclass(frozen=True)
class Conversion(Question):
    text: str | LocalizedText
    source: Number
    # None when the question does not say which form it wants.
    required_form: NumberForm | None
    has_printed_percent_sign: bool = False

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        target = build_number(self.source.value, self._choose_form(grade, read_number(student_answer)))
        return Working(
            self.text,
            target.text,
            list(explain_conversion(self.source, target)),
            self._classify_target(target),
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        answer = self._complete_answer(answer)
        number = read_number(answer)
        if number and self._is_rounded_result(number):
            return AnswerCheck.CORRECT
        if number is None or number.value != self.source.value:
            return check_number(answer, self.source.value, grade)
        if number.text == self.source.text or not self._has_required_form(number):
            return AnswerCheck.WRONG_FORM
        # With no instruction, a fraction in lowest terms may have been set for expanding.
        may_expand = (
            self.required_form is None and self.source.is_simplified and number.form is self.source.form
        )
        return AnswerCheck.CORRECT if may_expand else check_number(answer, self.source.value, grade)

    def find_cause(self, answer: str) -> MistakeCause | None:
        number = read_number(self._complete_answer(answer))
        return find_slip(self.source, number.value) if number else None

    def _complete_answer(self, answer: str) -> str:
        return f"{answer.removesuffix('%')}%" if self.has_printed_percent_sign else answer

    def _is_rounded_result(self, number: Number) -> bool:
        exact = self.source.value
        return (
            not is_terminating(exact) and is_rounded_from(number, exact) and self._has_required_form(number)
        )

    def _has_required_form(self, number: Number) -> bool:
        if self.required_form is None:
            return True
        target = build_number(self.source.value, self.required_form)
        # A decimal or percentage may become a mixed number or an improper fraction alike.
        is_either_fraction = number.is_fractional and target.is_fractional and not self.source.is_fractional
        return number.form is target.form or is_either_fraction

    def _choose_form(self, grade: Grade, student_number: Number | None) -> NumberForm:
        if self.required_form:
            return self.required_form
        if student_number and student_number.form not in (NumberForm.INTEGER, self.source.form):
            return student_number.form
        if not self.source.is_simplified or self.source.form is NumberForm.DECIMAL:
            return get_fraction_form(grade)
        if self.source.form is NumberForm.MIXED:
            return NumberForm.FRACTION
        is_improper = self.source.form is NumberForm.FRACTION and abs(self.source.value) > 1
        return NumberForm.MIXED if is_improper else NumberForm.DECIMAL

    def _classify_target(self, target: Number) -> str:
        if {self.source.form, target.form} & {NumberForm.DECIMAL, NumberForm.PERCENTAGE}:
            return "maths.number_conversion"
        return "maths.equivalent_fractions" if target.form is self.source.form else "maths.mixed_numbers"


def parse_conversion(text: str) -> Question | None:
    if (match := _WITH_BLANK.fullmatch(text)) and (source := parse_literal(match["source"])):
        if "=" not in text and source.is_simplified:
            return None
        blank = match["blank"] or "_"
        return Conversion(f"{source} = {blank}", source, _BLANK_FORMS.get(blank), blank == "_%")
    if (match := _WITH_INSTRUCTION.fullmatch(text)) and (source := parse_literal(match["source"])):
        for name, form in _FORM_NAMES.items():
            if match["form_name"] in (name.en, name.zh):
                return Conversion(
                    LocalizedText(f"Write {source} as {name.en}", f"把 {source} 化為{name.zh}"), source, form
                )
    return None
