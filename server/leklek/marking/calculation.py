"""Turn a transcribed calculation into a marked item. The API process uses this, so it imports no OCR."""

from collections.abc import Sequence

from leklek import maths
from leklek.marking.types import BoundingBox, MarkedItem, MarkingOptions, Verdict, VerdictSource


def mark_calculation(
    question_text: str,
    student_answer: str,
    bbox: BoundingBox,
    options: MarkingOptions,
    *,
    number_label: str | None = None,
    instruction: str | None = None,
    marks_available: float = 1,
    working_lines: Sequence[str] = (),
) -> MarkedItem | None:
    """Mark `student_answer`, or return None when leklek.maths cannot solve `question_text`.

    A blank answer is unanswered, and one that cannot be parsed is unsure.
    """
    solution = maths.solve_question(question_text, options.grade, options.locale, student_answer)
    if solution is None:
        return None
    verdict = _judge_answer(question_text, student_answer, options)
    diagnosis = (
        maths.diagnose_mistake(question_text, student_answer, options.grade, options.locale, working_lines)
        if verdict is Verdict.INCORRECT
        else None
    )
    return MarkedItem(
        bbox=bbox,
        number_label=number_label,
        instruction=instruction,
        question_text=question_text,
        student_answer=student_answer,
        correct_answer=solution.answer,
        verdict=verdict,
        verdict_source=VerdictSource.MATHS,
        marks_earned=marks_available if verdict is Verdict.CORRECT else 0,
        marks_available=marks_available,
        topic_code=solution.topic_code,
        steps=solution.steps,
        mistake_cause=diagnosis.cause if diagnosis else None,
        mistake_explanation=diagnosis.explanation if diagnosis else None,
    )


def _judge_answer(question_text: str, student_answer: str, options: MarkingOptions) -> Verdict:
    if not student_answer.strip():
        return Verdict.UNANSWERED
    match maths.check_answer(question_text, student_answer, options.grade):
        case maths.AnswerCheck.CORRECT:
            return Verdict.CORRECT
        case maths.AnswerCheck.INCORRECT | maths.AnswerCheck.WRONG_FORM:
            return Verdict.INCORRECT
        case _:
            return Verdict.UNSURE
