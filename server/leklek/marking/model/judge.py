"""Ask the model to solve and rate transcribed questions."""

from collections.abc import Sequence
from dataclasses import dataclass

from PIL import Image

from leklek.core.locale import Locale
from leklek.curriculum.catalog import list_topics
from leklek.llm.client import ModelClient
from leklek.llm.content import create_data_part, create_image_part, load_prompt
from leklek.marking.model.arithmetic import find_false_equation
from leklek.marking.model.items import apply_judgment, create_unmarked_item
from leklek.marking.model.replies import Judgment, Judgments
from leklek.marking.model.types import Question, QuestionKind
from leklek.marking.types import MarkedItem, MarkingOptions, NotMarkedReason

# A judgement with its steps is about 400 output tokens, so a reply stays near 1,200.
QUESTIONS_PER_REQUEST = 3
LANGUAGE_NAMES = {
    Locale.EN: "British English",
    Locale.ZH_HANT: "standard written Traditional Chinese (書面語) with Hong Kong wording",
}


@dataclass(frozen=True)
class Judge:
    model_client: ModelClient
    options: MarkingOptions
    page_texts: Sequence[str] = ()

    def judge_questions(self, page_image: Image.Image, questions: Sequence[Question]) -> list[MarkedItem]:
        """Return one item per question, in order."""
        judgments = self._request_judgments(page_image, questions)
        judgments.sort(key=lambda judgment: judgment.question_id)
        if [judgment.question_id for judgment in judgments] == list(range(len(questions))):
            return [
                apply_judgment(question, judgment, self.options)
                for question, judgment in zip(questions, judgments, strict=True)
            ]
        if len(questions) == 1:
            return [create_unmarked_item(questions[0], NotMarkedReason.OUT_OF_RANGE)]
        # With a missing, repeated or unknown id, any judgement may belong to another question.
        return [item for question in questions for item in self.judge_questions(page_image, [question])]

    def _request_judgments(self, page_image: Image.Image, questions: Sequence[Question]) -> list[Judgment]:
        subject, grade = self.options.subject, self.options.grade
        # The questions come last, so that a server can cache everything before them across requests.
        data = {
            "grade": grade,
            "language": LANGUAGE_NAMES[self.options.locale],
            "topics": {topic.code: topic.name_en for topic in list_topics(subject, grade)},
            "page_texts": self.page_texts,
            "questions": [_describe_question(index, question) for index, question in enumerate(questions)],
        }
        prompt = f"{load_prompt(__package__, 'judge')}\n{load_prompt(__package__, subject)}"
        return self.model_client.request_json(
            prompt, [create_image_part(page_image), create_data_part(data)], Judgments
        ).judgments


def judge_typed_answer(
    item: MarkedItem,
    typed_answer: str,
    page_image: Image.Image,
    options: MarkingOptions,
    model_client: ModelClient,
) -> MarkedItem:
    """Mark `item` again with `typed_answer`, which carries all its marks. The verdict is never unsure."""
    question = Question(
        kind=QuestionKind.SHORT_ANSWER,
        bbox=item.bbox,
        number_label=item.number_label,
        instruction=item.instruction,
        text=item.question_text,
        student_answer=typed_answer,
        marks_available=item.marks_available,
        known_answer=item.correct_answer,
    )
    [marked_item] = Judge(model_client, options).judge_questions(page_image, [question])
    return marked_item


def _describe_question(question_id: int, question: Question) -> dict[str, object]:
    return {
        "question_id": question_id,
        "number_label": question.number_label,
        "kind": question.kind,
        "instruction": question.instruction,
        "question_text": question.text,
        "known_answer": question.known_answer,
        "working_lines": question.working_lines,
        "false_equation": find_false_equation(question.working),
        "student_answer": question.student_answer,
    }
