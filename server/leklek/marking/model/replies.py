"""The JSON that the model returns; the prompts describe each field.

Values have no bounds here: an impossible one affects its own question, and does not fail the scan.
"""

from typing import Literal

from pydantic import BaseModel, ConfigDict

from leklek.marking.model.types import QuestionKind


class Reply(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True, coerce_numbers_to_str=True)


class TranscribedQuestion(Reply):
    number_label: str
    line_indexes: list[int]
    kind: QuestionKind
    question_text: str
    printed_marks: float | None
    working_lines: list[str]
    student_answer: str
    is_legible: bool


class TranscribedSection(Reply):
    instruction: str
    questions: list[TranscribedQuestion]


class Transcription(Reply):
    sections: list[TranscribedSection]


class JudgedStep(Reply):
    explanation: str
    calculation: str
    guiding_question: str
    accepted_answers: list[str]
    hint: str


class Judgment(Reply):
    # A model generates the fields in this order, so it solves the question before it rates the answer.
    question_id: int
    not_marked_reason: Literal["open_ended", "missing_context", "out_of_range"] | None
    topic_code: str
    steps: list[JudgedStep]
    expression: str
    correct_answer: str
    accepted_answers: list[str]
    is_each_part_correct: list[bool]
    is_method_correct: bool
    is_presentation_correct: bool
    mistake_explanation: str


class Judgments(Reply):
    judgments: list[Judgment]
