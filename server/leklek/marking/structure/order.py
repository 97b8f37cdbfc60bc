"""Put questions in the order of their numbers, which run either along the rows or down the columns."""

from itertools import groupby, pairwise

from leklek.marking.ocr.geometry import sort_by_rows
from leklek.marking.structure.questions import Question


def sort_questions(questions: list[Question]) -> list[Question]:
    ordered = []
    by_section = sorted(questions, key=lambda question: question.section_top)
    for _, group in groupby(by_section, key=lambda question: question.section_top):
        section = list(group)
        numbers = {question.numbers for question in section if question.numbers}
        if len(numbers) == len(section):
            ordered += sorted(section, key=lambda question: question.numbers)
        else:
            ordered += min(_sort_by_columns(section), sort_by_rows(section), key=_count_descents)
    return ordered


def _sort_by_columns(questions: list[Question]) -> list[Question]:
    columns: list[list[Question]] = []
    for question in sorted(questions, key=lambda question: question.box.left):
        if columns and question.box.left < columns[-1][-1].box.center_x:
            columns[-1].append(question)
        else:
            columns.append([question])
    return [
        question for column in columns for question in sorted(column, key=lambda question: question.box.top)
    ]


def _count_descents(questions: list[Question]) -> int:
    numbers = [question.numbers for question in questions if question.numbers]
    return sum(later < earlier for earlier, later in pairwise(numbers))
