from functools import cache
from random import Random

from dev.seed.homework.types import DemoPage, DemoQuestion
from dev.seed.term.questions import add_mistake, create_bank_questions, create_calculations
from dev.seed.term.types import Course
from leklek.core.school import Subject

INSTRUCTIONS = {
    Subject.MATHS: "",
    Subject.ENGLISH: "Fill in the blanks.",
    Subject.CHINESE: "選出正確的答案，填在橫線上。",
}
# Fits a four-digit sum into half of the page's width.
FONT_SIZE_PX = 36


@cache
def create_page(course: Course, mistake_count: int) -> DemoPage:
    random = Random(f"{course.page_title} {mistake_count}")
    page_index = sorted({count for week in course.weekly_mistake_counts for count in week}).index(
        mistake_count
    )
    is_maths = course.subject is Subject.MATHS
    questions: list[DemoQuestion] = []
    for section in course.sections:
        if is_maths:
            questions += create_calculations(section, course.grade, random)
        else:
            questions += create_bank_questions(section, course.grade, page_index)
    for index in choose_mistake_indexes(course, mistake_count):
        questions[index] = add_mistake(questions[index], course.grade)
    return DemoPage(
        course.page_title,
        tuple(questions),
        instruction=INSTRUCTIONS[course.subject],
        column_count=2 if is_maths else 1,
        font_size_px=FONT_SIZE_PX,
    )


def choose_mistake_indexes(course: Course, mistake_count: int) -> list[int]:
    # Each further mistake in a section has a lower priority, which shares them out by weight.
    priorities = [
        section.mistake_weight / rank
        for section in course.sections
        for rank in range(section.question_count, 0, -1)
    ]
    return sorted(range(len(priorities)), key=lambda index: -priorities[index])[:mistake_count]
