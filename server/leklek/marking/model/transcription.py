"""Ask the model what is written on a page. It sees no answer key and gives no verdict."""

from collections.abc import Sequence

from leklek.llm.client import ModelClient
from leklek.llm.content import create_data_part, create_image_part, load_prompt
from leklek.marking.model.boxes import enclose_bboxes
from leklek.marking.model.cross_check import is_disputed_by_ocr
from leklek.marking.model.marks import choose_marks_available
from leklek.marking.model.replies import TranscribedQuestion, Transcription
from leklek.marking.model.types import Question, QuestionKind, ScanPage

# A line starts about one question of about 80 output tokens, so a reply stays near 1,300 tokens.
LINES_PER_REQUEST = 16


def transcribe_lines(
    model_client: ModelClient, page: ScanPage, target_line_indexes: Sequence[int]
) -> list[Question]:
    """Return the questions that start on the target lines. One that cites no existing line is dropped."""
    lines = [
        {"index": index, "x": round(100 * line.bbox.x), "y": round(100 * line.bbox.y), "text": line.text}
        for index, line in enumerate(page.lines)
    ]
    data_part = create_data_part({"lines": lines, "target_line_indexes": target_line_indexes})
    transcription = model_client.request_json(
        load_prompt(__package__, "transcribe"), [create_image_part(page.image), data_part], Transcription
    )
    return [
        question
        for section in transcription.sections
        for transcribed in section.questions
        if (question := _locate_question(transcribed, section.instruction, page))
    ]


def _locate_question(transcribed: TranscribedQuestion, instruction: str, page: ScanPage) -> Question | None:
    line_indexes = frozenset(transcribed.line_indexes).intersection(range(len(page.lines)))
    if not line_indexes:
        return None
    lines = [page.lines[index] for index in sorted(line_indexes)]
    working_lines = tuple(line for line in transcribed.working_lines if line)
    last_result = working_lines[-1].rpartition("=")[2].strip() if working_lines else ""
    is_disputed = transcribed.kind is not QuestionKind.CHOICE and is_disputed_by_ocr(
        transcribed.question_text, transcribed.student_answer, lines
    )
    return Question(
        kind=transcribed.kind,
        bbox=enclose_bboxes([line.bbox for line in lines]),
        number_label=transcribed.number_label or None,
        instruction=instruction or None,
        text=transcribed.question_text,
        student_answer=transcribed.student_answer or last_result,
        marks_available=choose_marks_available(transcribed.kind, transcribed.printed_marks),
        line_indexes=line_indexes,
        working_lines=working_lines,
        is_reading_doubtful=not transcribed.is_legible or is_disputed,
    )
