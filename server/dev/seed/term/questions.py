"""Questions from the product's generators and banks, answered rightly or with a typical slip."""

import re
from dataclasses import replace
from random import Random

from dev.seed.homework.types import DemoQuestion, DemoSolution, DemoStep
from dev.seed.term.types import Section
from leklek import maths
from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Grade
from leklek.worksheets.banks import load_bank

# The options or the cue that end a bank question.
BRACKETED_WORDS = re.compile(r"[(（](?P<words>[^(（]+)[)）]$")
# How far a dropped carry or a forgotten borrow moves an answer.
COLUMN_SLIPS = (10, 100, 110, 1000, 1010, 1100, 1110)


def create_calculations(section: Section, grade: Grade, random: Random) -> list[DemoQuestion]:
    answer_by_text: dict[str, str] = {}
    while len(answer_by_text) < section.question_count:
        text = maths.generate_question(section.topic_code, grade, random)
        if solution := maths.solve_question(text, grade, Locale.EN):
            answer_by_text[text] = solution.answer
    return [DemoQuestion(text, answer) for text, answer in answer_by_text.items()]


def combine_steps(english: maths.SolutionStep, chinese: maths.SolutionStep) -> DemoStep:
    return DemoStep(
        LocalizedText(english.explanation, chinese.explanation),
        LocalizedText(english.guiding_question, chinese.guiding_question),
        LocalizedText(english.hint or "", chinese.hint or ""),
        english.accepted_answers,
    )


def create_bank_questions(section: Section, grade: Grade, page_index: int) -> list[DemoQuestion]:
    """Each `page_index` takes different questions, spread over the bank."""
    english_bank, chinese_bank = (load_bank(section.topic_code, grade, locale) for locale in Locale)
    questions = []
    for english, chinese in zip(english_bank, chinese_bank, strict=True):
        steps = tuple(map(combine_steps, english.steps, chinese.steps))
        questions.append(
            DemoQuestion(
                english.text, english.answer, DemoSolution(english.answer, section.topic_code, steps)
            )
        )
    Random(section.topic_code).shuffle(questions)
    return questions[page_index * section.question_count :][: section.question_count]


def choose_wrong_number(question: DemoQuestion, grade: Grade) -> str:
    """Prefer a slip whose cause marking can name. The right answer must be an integer."""
    answer = int(question.student_answer.replace("−", "-"))
    differences = (*COLUMN_SLIPS, *map(int, re.findall(r"\d+", question.text)))
    nearby_values = [answer + sign * difference for difference in differences for sign in (1, -1)]
    for value in [-answer] if grade >= Grade.S1 else [value for value in nearby_values if value > 0]:
        text = str(value).replace("-", "−")
        if maths.diagnose_mistake(question.text, text, grade, Locale.EN):
            return text
    return str(abs(answer) + 1)


def choose_wrong_word(question: DemoQuestion, solution: DemoSolution, grade: Grade) -> str:
    """Return another option, the cue left unchanged, or else another answer from the same bank."""
    if match := BRACKETED_WORDS.search(question.text):
        words = re.split(" / |／", match["words"])
    else:
        words = [other.answer for other in load_bank(solution.topic_code, grade, Locale.EN)]
    return next((word for word in words if word != solution.answer), f"{solution.answer}s")


def add_mistake(question: DemoQuestion, grade: Grade) -> DemoQuestion:
    if question.solution:
        return replace(question, student_answer=choose_wrong_word(question, question.solution, grade))
    return replace(question, student_answer=choose_wrong_number(question, grade))
