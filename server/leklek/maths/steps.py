"""Language-neutral steps, and their rendering with the templates in `wording/`."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

import yaml

from leklek.core.locale import Locale, LocalizedText
from leklek.maths.types import Solution, SolutionStep

# What a child may type instead of a sign.
SIGN_NAMES = {
    "+": ("plus", "add", "addition", "positive", "加", "加法", "加號", "正", "正數", "正號"),
    "−": (
        "minus",
        "subtract",
        "subtraction",
        "take away",
        "negative",
        "減",
        "減法",
        "減號",
        "負",
        "負數",
        "負號",
    ),
    "×": ("x", "times", "multiply", "multiplication", "乘", "乘法", "乘號", "乘以"),
    "÷": ("/", "divide", "division", "除", "除法", "除號", "除以"),
    ">": ("greater", "greater than", "bigger", "more", "大於", "大", "多"),
    "<": ("less", "less than", "smaller", "fewer", "小於", "小", "細", "少"),
    "=": ("equal", "equals", "same", "等於", "相等", "一樣"),
}

_ALTERNATIVES = re.compile(r"\[(?P<specific>[^|\]]*)\|(?P<general>[^\]]*)\]")
_OPERATION = re.compile(" [+−×÷] ")
_ANSWER_SEPARATOR = re.compile(" or |[或,…]|[a-z] [=<>≤≥]")
_TERM = re.compile(r"[0-9a-z√^]+(?:[./][0-9]+)?")


@dataclass(frozen=True)
class Step:
    # "addition.count_on" is the entry `count_on` of wording/addition.yaml.
    template_key: str
    calculation: str | None
    # The answer to the template's guiding question.
    answer: object
    # The template's fields. A LocalizedText is translated; anything else is printed with `str`.
    fields: Mapping[str, object]


@dataclass(frozen=True)
class Working:
    """A solution before it is put into a language."""

    question: str | LocalizedText
    answer: str | LocalizedText
    steps: Sequence[Step]
    topic_code: str


@dataclass(frozen=True)
class StepTemplate:
    """`[specific|general]` in `question` or `hint` gives `general` where `specific` would show an answer."""

    explanation: str
    question: str
    hint: str


def build_step(template_key: str, calculation: str | None, answer: object, **fields: object) -> Step:
    return Step(template_key, calculation, answer, fields)


@cache
def load_templates(file_stem: str, locale: Locale) -> dict[str, StepTemplate]:
    source = files("leklek.maths").joinpath(f"wording/{file_stem}.yaml").read_text(encoding="utf-8")
    return {name: StepTemplate(**entry[locale]) for name, entry in yaml.safe_load(source).items()}


def render_solution(working: Working, locale: Locale) -> Solution:
    question, answer = _translate_value(working.question, locale), _translate_value(working.answer, locale)
    steps = tuple(
        _render_step(step, locale, question, answer, is_last=step is working.steps[-1])
        for step in working.steps
    )
    return Solution(question, answer, steps, working.topic_code)


def _render_step(step: Step, locale: Locale, question: str, final_answer: str, is_last: bool) -> SolutionStep:
    file_stem, template_name = step.template_key.split(".")
    template = load_templates(file_stem, locale)[template_name]
    answer = _translate_value(step.answer, locale)
    fields = {name: _translate_value(value, locale) for name, value in step.fields.items()}
    fields["answer"] = answer
    final_values = _list_withheld_values(question, final_answer)
    own_values = [] if answer in question else _list_withheld_values(question, answer)

    def choose_alternative(match: re.Match[str]) -> str:
        # "10 − 5" sets a calculation; it does not state that the result is 5.
        withheld = final_values if _OPERATION.search(match["specific"]) else final_values + own_values
        shown_terms = set(_TERM.findall(match["specific"]))
        return match["general"] if any(terms <= shown_terms for terms in withheld) else match["specific"]

    accepted_answers = [answer, *SIGN_NAMES.get(answer, ())]
    if isinstance(step.answer, LocalizedText):
        accepted_answers += [step.answer.en, step.answer.zh]
    if is_last:
        accepted_answers.append(final_answer)
    return SolutionStep(
        explanation=template.explanation.format_map(fields),
        guiding_question=_ALTERNATIVES.sub(choose_alternative, template.question.format_map(fields)),
        accepted_answers=tuple(dict.fromkeys(accepted_answers)),
        calculation=step.calculation,
        hint=_ALTERNATIVES.sub(choose_alternative, template.hint.format_map(fields)),
    )


def _list_withheld_values(question: str, answer: str) -> list[set[str]]:
    """Return the terms of each value in `answer`, except for values that `question` already shows."""
    question_terms = set(_TERM.findall(question))
    values = _ANSWER_SEPARATOR.split(answer)
    return [terms for value in values if not (terms := set(_TERM.findall(value))) <= question_terms]


def _translate_value(value: object, locale: Locale) -> str:
    return value.get_text(locale) if isinstance(value, LocalizedText) else str(value)
