from dataclasses import dataclass
from itertools import chain
from random import Random

from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Grade
from leklek.maths.types import SolutionStep
from leklek.worksheets.banks.source import BankSource, QuestionSource, list_bank_topics, read_bank_source

CONCLUSION = LocalizedText(en="{hint} So the answer is “{answer}”.", zh="{hint}因此，答案是「{answer}」。")


@dataclass(frozen=True)
class BankQuestion:
    instruction: str
    # One `_` is the blank. Options or a cue follow in brackets.
    text: str
    answer: str
    accepted_answers: tuple[str, ...]
    steps: tuple[SolutionStep, ...]


def format_question_text(question: QuestionSource) -> str:
    if not question.distractors:
        return question.text
    options = [question.answers[0], *question.distractors]
    # Seeded, so that a question always has the same text and is recognised as recently set.
    Random(question.text).shuffle(options)
    if question.answers[0].isascii():
        return f"{question.text} ({' / '.join(options)})"
    return f"{question.text}（{'／'.join(options)}）"


def create_steps(bank: BankSource, question: QuestionSource, locale: Locale) -> tuple[SolutionStep, ...]:
    def fill_template(template: LocalizedText) -> str:
        return template.format_text(locale, keyword=question.keyword)

    case = bank.cases[question.case]
    hint = question.hint or case.hint
    if hint is None:
        raise ValueError(f"neither question {question.text!r} nor case {question.case!r} has a hint")
    clue_step = SolutionStep(
        explanation=fill_template(case.finding),
        guiding_question=fill_template(bank.clue_question),
        accepted_answers=tuple(answer.format(keyword=question.keyword) for answer in case.clue_answers),
        hint=fill_template(bank.clue_hint),
    )
    answer_step = SolutionStep(
        explanation=CONCLUSION.format_text(locale, hint=fill_template(hint), answer=question.answers[0]),
        guiding_question=fill_template(bank.answer_question),
        accepted_answers=question.answers,
        hint=fill_template(hint),
    )
    return (clue_step, answer_step)


def create_bank_question(bank: BankSource, question: QuestionSource, locale: Locale) -> BankQuestion:
    return BankQuestion(
        instruction=bank.instruction.get_text(locale),
        text=format_question_text(question),
        answer=question.answers[0],
        accepted_answers=question.answers[1:],
        steps=create_steps(bank, question, locale),
    )


def load_bank(topic_code: str, grade: Grade, locale: Locale) -> list[BankQuestion]:
    """Return the topic's hardest question set that starts at or below `grade`, or else its easiest."""
    bank = read_bank_source(topic_code)
    first_grades = bank.questions_by_first_grade.keys()
    first_grade = max((start for start in first_grades if start <= grade), default=min(first_grades))
    return [
        create_bank_question(bank, question, locale)
        for question in bank.questions_by_first_grade[first_grade]
    ]


def find_bank_question(topic_code: str | None, text: str, locale: Locale) -> BankQuestion | None:
    """Return the question that is printed as `text`, from any of the topic's sets."""
    if topic_code not in list_bank_topics():
        return None
    bank = read_bank_source(topic_code)
    for question in chain.from_iterable(bank.questions_by_first_grade.values()):
        if format_question_text(question) == text:
            return create_bank_question(bank, question, locale)
    return None
