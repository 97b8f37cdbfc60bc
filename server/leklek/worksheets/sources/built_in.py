"""Questions that need no model: Maths from generators, English and Chinese from banks."""

from collections.abc import Iterator, Sequence
from random import Random

from leklek import maths
from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import Topic
from leklek.marking.practice_sheet.types import BLANK, SheetQuestion
from leklek.worksheets.banks import list_bank_topics, load_bank
from leklek.worksheets.pictures import COUNTER

# Enough draws to find every question of a topic that has only ten, such as counting in K1.
MAX_DRAW_COUNT = 200

COUNT = LocalizedText("Count, then write the number.", "數一數，把數字寫在方格內。")
COMPARE = LocalizedText("Write >, < or = in each box.", "在方格內填上 >、< 或 =。")
CALCULATE = LocalizedText("Work out the answers.", "計算下列各題。")
CALCULATE_AND_REDUCE = LocalizedText(
    "Work out the answers. Give fractions in their simplest form.", "計算下列各題，答案須約至最簡。"
)
FILL_IN = LocalizedText("Fill in the missing numbers.", "在方格內填上正確的數。")
ANSWER = LocalizedText("Write only your final answer in each box.", "只須把最後答案寫在方格內。")


def has_built_in_questions(topic: Topic) -> bool:
    return topic.code in maths.list_generator_topics() or topic.code in list_bank_topics()


def iterate_built_in_questions(
    topic: Topic, grade: Grade, locale: Locale, recent_texts: Sequence[str], random: Random
) -> Iterator[SheetQuestion]:
    """Yield questions in random order, but those in `recent_texts` (newest first) last, oldest first."""
    iterate_questions = _iterate_generated if topic.subject is Subject.MATHS else _iterate_bank
    repeated_questions = []
    for question in iterate_questions(topic, grade, locale, random):
        if question.text in recent_texts:
            repeated_questions.append(question)
        else:
            yield question
    yield from sorted(repeated_questions, key=lambda question: -recent_texts.index(question.text))


def _iterate_bank(topic: Topic, grade: Grade, locale: Locale, random: Random) -> Iterator[SheetQuestion]:
    bank = load_bank(topic.code, grade, locale)
    for question in random.sample(bank, len(bank)):
        yield SheetQuestion(
            topic_code=topic.code,
            instruction=question.instruction,
            text=question.text,
            answer=question.answer,
            accepted_answers=question.accepted_answers,
            steps=question.steps,
        )


def _iterate_generated(topic: Topic, grade: Grade, locale: Locale, random: Random) -> Iterator[SheetQuestion]:
    nearest_grade = min(max(grade, topic.grade_from), topic.grade_to)
    texts = (maths.generate_question(topic.code, nearest_grade, random) for _ in range(MAX_DRAW_COUNT))
    for text in dict.fromkeys(texts):
        solution = maths.solve_question(text, grade, locale)
        if (
            solution
            and maths.check_answer(solution.question, solution.answer, grade) is maths.AnswerCheck.CORRECT
        ):
            yield SheetQuestion(
                topic_code=topic.code,
                instruction=_choose_instruction(solution, grade).get_text(locale),
                text=solution.question,
                answer=solution.answer,
            )


def _choose_instruction(solution: maths.Solution, grade: Grade) -> LocalizedText:
    if COUNTER in solution.question:
        return COUNT
    if solution.answer in ("<", ">", "="):
        return COMPARE
    if BLANK not in solution.question:
        return ANSWER
    if not solution.question.endswith(("= _", "= _…_")):
        return FILL_IN
    return CALCULATE_AND_REDUCE if "/" in solution.question and grade > Grade.P3 else CALCULATE
