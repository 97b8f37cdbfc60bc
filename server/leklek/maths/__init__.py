"""Exact school maths: solving with worked steps, checking, diagnosing and generating questions."""

from leklek.maths.diagnosis import diagnose_mistake
from leklek.maths.equivalence import are_equivalent, evaluate_expression, parse_number
from leklek.maths.generators.registry import generate_question, list_generator_topics
from leklek.maths.notation.normalizer import normalize_text
from leklek.maths.questions.counting import find_object_groups
from leklek.maths.solving import check_answer, solve_question
from leklek.maths.types import AnswerCheck, Diagnosis, MistakeCause, ObjectGroups, Solution, SolutionStep

__all__ = [
    "AnswerCheck",
    "Diagnosis",
    "MistakeCause",
    "ObjectGroups",
    "Solution",
    "SolutionStep",
    "are_equivalent",
    "check_answer",
    "diagnose_mistake",
    "evaluate_expression",
    "find_object_groups",
    "generate_question",
    "list_generator_topics",
    "normalize_text",
    "parse_number",
    "solve_question",
]
