"""Turn a demo question into the item that marking would produce."""

from dataclasses import replace

from dev.seed.homework.types import DemoQuestion, DemoSolution, DemoStep
from leklek.core.locale import Locale
from leklek.marking.calculation import mark_calculation
from leklek.marking.types import BoundingBox, MarkedItem, MarkingOptions, Verdict, VerdictSource
from leklek.maths.types import SolutionStep


def localize_step(step: DemoStep, locale: Locale) -> SolutionStep:
    return SolutionStep(
        explanation=step.explanation.get_text(locale),
        guiding_question=step.guiding_question.get_text(locale),
        accepted_answers=step.accepted_answers,
        calculation=step.calculation,
        hint=step.hint.get_text(locale),
    )


def judge_answer(question: DemoQuestion, solution: DemoSolution) -> Verdict:
    if not question.student_answer:
        return Verdict.UNANSWERED
    if question.student_answer == solution.answer:
        return Verdict.CORRECT
    return Verdict.PARTIAL if question.method_marks else Verdict.INCORRECT


def mark_with_solution(
    question: DemoQuestion, solution: DemoSolution, bbox: BoundingBox, locale: Locale
) -> MarkedItem:
    verdict = judge_answer(question, solution)
    explanation = solution.mistake_explanation
    return MarkedItem(
        bbox=bbox,
        question_text=question.text,
        student_answer=question.student_answer,
        correct_answer=solution.answer,
        verdict=verdict,
        # A typed correction is then checked against `correct_answer`, with no model.
        verdict_source=VerdictSource.ANSWER_KEY,
        marks_earned=question.marks_available if verdict is Verdict.CORRECT else question.method_marks,
        marks_available=question.marks_available,
        topic_code=solution.topic_code,
        steps=tuple(localize_step(step, locale) for step in solution.steps),
        mistake_explanation=explanation.get_text(locale) if explanation else None,
    )


def mark_legible_question(question: DemoQuestion, bbox: BoundingBox, options: MarkingOptions) -> MarkedItem:
    if question.not_marked_reason:
        return MarkedItem(
            bbox=bbox,
            question_text=question.text,
            student_answer=question.student_answer,
            verdict=Verdict.NOT_MARKED,
            not_marked_reason=question.not_marked_reason,
        )
    if question.solution:
        return mark_with_solution(question, question.solution, bbox, options.locale)
    item = mark_calculation(
        question.text, question.student_answer, bbox, options, marks_available=question.marks_available
    )
    if item is None:
        raise ValueError(f"leklek.maths cannot solve {question.text!r}; give the question a solution")
    return item


def mark_demo_question(question: DemoQuestion, bbox: BoundingBox, options: MarkingOptions) -> MarkedItem:
    item = mark_legible_question(question, bbox, options)
    if question.doubtful_reading is None:
        return item
    return replace(item, student_answer=question.doubtful_reading, verdict=Verdict.UNSURE, marks_earned=0)
