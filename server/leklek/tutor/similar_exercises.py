"""The follow-up question that the tutor sets once an answer is known."""

import re
from collections.abc import Iterator
from difflib import SequenceMatcher
from random import Random

from leklek import maths
from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import find_topic
from leklek.tutor.types import Exercise, Homework, Progress
from leklek.worksheets.banks import list_bank_topics, load_bank

# A topic spans several sizes of number. Of this many questions, one is usually the homework's size.
CANDIDATE_COUNT = 20


def generate_maths_exercises(homework: Homework, random: Random) -> Iterator[Exercise]:
    topic = find_topic(homework.topic_code or "")
    if topic is None or topic.code not in maths.list_generator_topics():
        return
    # Homework often revises an earlier year, whose numbers are smaller.
    grades = [grade for grade in Grade if topic.grade_from <= grade < homework.grade] + [homework.grade]
    texts = [
        maths.generate_question(topic.code, random.choice(grades), random) for _ in range(CANDIDATE_COUNT)
    ]
    for text in sorted(texts, key=lambda text: -measure_similarity(text, homework.exercise.text)):
        if solution := maths.solve_question(text, homework.grade, homework.locale):
            yield Exercise(solution.question, (solution.answer,), solution.steps)


def measure_similarity(first_text: str, second_text: str) -> float:
    """Compare two questions by their signs and numbers of digits, from 0 to 1."""
    return SequenceMatcher(a=re.sub(r"\d", "0", first_text), b=re.sub(r"\d", "0", second_text)).ratio()


def draw_bank_exercises(homework: Homework, random: Random) -> Iterator[Exercise]:
    if homework.topic_code not in list_bank_topics():
        return
    questions = load_bank(homework.topic_code, homework.grade, homework.locale)
    for question in random.sample(questions, len(questions)):
        answers = (question.answer, *question.accepted_answers)
        yield Exercise(question.text, answers, question.steps, question.instruction)


def create_similar_exercise(homework: Homework, progress: Progress) -> Exercise | None:
    """Return None if the homework's topic has no generator or question bank."""
    generate_exercises = (
        generate_maths_exercises if homework.subject is Subject.MATHS else draw_bank_exercises
    )
    solved_exercise = progress.similar_exercise or homework.exercise
    known_answers = {*solved_exercise.answers, *homework.exercise.answers}
    # A retried message gets the same question.
    exercises = generate_exercises(homework, Random(f"{solved_exercise.text} {progress.reply_count}"))
    return next((exercise for exercise in exercises if exercise.answers[0] not in known_answers), None)
