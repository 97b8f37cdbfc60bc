"""Questions that the model writes, for topics with no generator or bank."""

import re
from collections.abc import Sequence

import structlog
from pydantic import BaseModel

from leklek import maths
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import Topic
from leklek.llm.client import ModelClient, ModelError
from leklek.llm.content import create_data_part, load_prompt
from leklek.llm.slots import ROUTE_MODEL_SLOTS
from leklek.marking.practice_sheet.types import BLANK, SheetQuestion
from leklek.worksheets.pdf.text import is_printable

# Characters. With these limits ten questions fit the four pages of one scan, and an answer fits its box.
MAX_INSTRUCTION_LENGTH = 100
MAX_TEXT_LENGTH = 240
MAX_ANSWER_LENGTHS = {Subject.MATHS: 10, Subject.ENGLISH: 24, Subject.CHINESE: 6}
PLAIN_NUMBER = re.compile(r"−?\d+(\.\d+|( \d+)?/\d+)?")

logger = structlog.get_logger()


class WrittenStep(BaseModel):
    explanation: str
    guiding_question: str
    accepted_answers: list[str]


class WrittenQuestion(BaseModel):
    text: str
    steps: list[WrittenStep]
    calculation: str | None
    answer: str
    accepted_answers: list[str]


class WrittenSection(BaseModel):
    topic_code: str
    instruction: str
    questions: list[WrittenQuestion]


class WrittenWorksheet(BaseModel):
    sections: list[WrittenSection]


def request_questions(
    model_client: ModelClient,
    topics: Sequence[Topic],
    count_per_topic: int,
    grade: Grade,
    locale: Locale,
    recent_texts: Sequence[str],
) -> list[SheetQuestion]:
    """Return the usable questions of one request for `topics`, which share a subject."""
    subject = topics[0].subject
    request = {
        "subject": subject,
        "grade": grade,
        "language": locale,
        "topics": [{"code": topic.code, "name": f"{topic.name_en} {topic.name_zh}"} for topic in topics],
        "questions_per_topic": count_per_topic,
        "recent_questions": recent_texts,
    }
    prompt = load_prompt("leklek.worksheets", "questions")
    try:
        with ROUTE_MODEL_SLOTS.reserve_slot():
            reply = model_client.request_json(prompt, [create_data_part(request)], WrittenWorksheet)
    except ModelError as error:
        logger.warning("worksheet_model_failed", error=str(error))
        return []
    questions = []
    for section in reply.sections:
        for written in section.questions:
            question = _convert_question(section, written, subject)
            is_verified = subject is not Subject.MATHS or _is_answer_verified(
                question, written.calculation, grade
            )
            if is_verified and _fits_worksheet(question, subject):
                questions.append(question)
    return questions


def _convert_question(section: WrittenSection, written: WrittenQuestion, subject: Subject) -> SheetQuestion:
    is_maths = subject is Subject.MATHS
    return SheetQuestion(
        topic_code=section.topic_code,
        instruction=" ".join(section.instruction.split()),
        text=re.sub("[_＿]+", BLANK, " ".join(written.text.split())),
        answer=maths.normalize_text(written.answer) if is_maths else written.answer.strip(),
        # Only `answer` is verified, and equal numbers are accepted without being listed.
        accepted_answers=() if is_maths else tuple(written.accepted_answers),
        steps=tuple(
            maths.SolutionStep(step.explanation, step.guiding_question, tuple(step.accepted_answers))
            for step in written.steps
        ),
        is_model_written=True,
    )


def _fits_worksheet(question: SheetQuestion, subject: Subject) -> bool:
    return (
        question.text.count(BLANK) == 1
        and len(question.text) <= MAX_TEXT_LENGTH
        and 0 < len(question.instruction) <= MAX_INSTRUCTION_LENGTH
        and 0 < len(question.answer) <= MAX_ANSWER_LENGTHS[subject]
        and len(question.steps) > 0
        and is_printable(question.instruction + question.text)
    )


def _is_answer_verified(question: SheetQuestion, calculation: str | None, grade: Grade) -> bool:
    """Return whether the answer is a number that agrees with whatever leklek.maths can compute."""
    if not PLAIN_NUMBER.fullmatch(question.answer):
        return False
    texts = [question.text, f"{calculation} = {BLANK}"] if calculation else [question.text]
    checks = {maths.check_answer(text, question.answer, grade) for text in texts}
    return checks <= {maths.AnswerCheck.CORRECT, maths.AnswerCheck.NOT_COMPUTABLE}
