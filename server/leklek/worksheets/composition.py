"""Choose a worksheet's questions. This may call the model, so no transaction may be open."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import chain
from random import Random

from leklek.core.errors import ApiError, ErrorCode
from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.curriculum.catalog import Topic
from leklek.llm.client import ModelClient
from leklek.marking.practice_sheet.types import SheetQuestion
from leklek.worksheets.sources.built_in import has_built_in_questions, iterate_built_in_questions
from leklek.worksheets.sources.model_written import request_questions
from leklek.worksheets.types import QUESTION_COUNT

# Asked of the model for each topic, to replace questions that fail verification.
SPARE_QUESTION_COUNT = 2
# Their generators only convert units or add prices, a small part of a topic such as telling the time.
MODEL_FIRST_TOPIC_CODES = {
    "maths.area",
    "maths.capacity",
    "maths.length",
    "maths.money",
    "maths.time",
    "maths.volume",
    "maths.weight",
}


@dataclass(frozen=True, kw_only=True)
class CompositionOptions:
    # The most useful first. Those beyond `topic_count` stand in for a topic with too few questions.
    topics: list[Topic]
    topic_count: int
    grade: Grade
    locale: Locale
    # The questions of the child's latest worksheets, newest first.
    recent_texts: tuple[str, ...] = ()


def compose_questions(
    options: CompositionOptions, model_client: ModelClient | None, random: Random
) -> tuple[SheetQuestion, ...]:
    """Return QUESTION_COUNT distinct questions, shared evenly between the topics."""
    model_questions = _request_model_questions(options, model_client)
    questions: list[SheetQuestion] = []
    for topic in options.topics:
        written_questions = [question for question in model_questions if question.topic_code == topic.code]
        built_in_questions = (
            iterate_built_in_questions(topic, options.grade, options.locale, options.recent_texts, random)
            if has_built_in_questions(topic)
            else ()
        )
        candidates = chain(written_questions, built_in_questions)
        questions += _take_section(candidates, questions, options.topic_count)
        if len(questions) == QUESTION_COUNT:
            return tuple(questions)
    message = f"topics gave {len(questions)} of {QUESTION_COUNT} questions"
    raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)


def _request_model_questions(
    options: CompositionOptions, model_client: ModelClient | None
) -> list[SheetQuestion]:
    topics = [
        topic
        for topic in options.topics[: options.topic_count]
        if topic.code in MODEL_FIRST_TOPIC_CODES or not has_built_in_questions(topic)
    ]
    if model_client is None or not topics:
        return []
    count = math.ceil(QUESTION_COUNT / options.topic_count) + SPARE_QUESTION_COUNT
    return request_questions(model_client, topics, count, options.grade, options.locale, options.recent_texts)


def _take_section(
    candidates: Iterable[SheetQuestion], chosen_questions: list[SheetQuestion], topic_count: int
) -> list[SheetQuestion]:
    """Return the next topic's share of the questions, with those that share an instruction together."""
    open_topic_count = max(topic_count - len({question.topic_code for question in chosen_questions}), 1)
    share = math.ceil((QUESTION_COUNT - len(chosen_questions)) / open_topic_count)
    section: list[SheetQuestion] = []
    for candidate in candidates:
        if all(candidate.text != question.text for question in chosen_questions + section):
            section.append(candidate)
        if len(section) == share:
            break
    return sorted(section, key=lambda question: question.instruction)
