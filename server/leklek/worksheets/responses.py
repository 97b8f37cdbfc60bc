from collections.abc import Sequence

from sqlalchemy.orm import Session

from leklek.curriculum.catalog import get_topic
from leklek.curriculum.schemas import TopicResponse
from leklek.worksheets.models import Worksheet
from leklek.worksheets.pictures import find_picture, remove_counters
from leklek.worksheets.results import load_results
from leklek.worksheets.schemas import (
    WorksheetQuestionResponse,
    WorksheetResponse,
    WorksheetResult,
    WorksheetStatus,
    WorksheetSummary,
)


def create_worksheet_summaries(session: Session, worksheets: Sequence[Worksheet]) -> list[WorksheetSummary]:
    results = load_results(session, worksheets)
    return [
        WorksheetSummary(
            id=worksheet.id,
            child_id=worksheet.child_id,
            subject=worksheet.subject,
            grade=worksheet.grade,
            topic_codes=list(worksheet.topic_codes),
            topics=[TopicResponse.model_validate(get_topic(code)) for code in worksheet.topic_codes],
            question_count=len(worksheet.questions),
            page_count=len(worksheet.pages),
            created_at=worksheet.created_at,
            status=_get_status(worksheet, results.get(worksheet.id)),
            result=results.get(worksheet.id),
        )
        for worksheet in worksheets
    ]


def create_worksheet_response(session: Session, worksheet: Worksheet) -> WorksheetResponse:
    [summary] = create_worksheet_summaries(session, [worksheet])
    questions = [_create_question_response(worksheet, index) for index in range(len(worksheet.questions))]
    return WorksheetResponse(**dict(summary), questions=questions)


def _get_status(worksheet: Worksheet, result: WorksheetResult | None) -> WorksheetStatus:
    if result is None:
        return WorksheetStatus.UNANSWERED
    is_complete = result.marked_page_count == len(worksheet.pages)
    return WorksheetStatus.MARKED if is_complete else WorksheetStatus.PARTLY_MARKED


def _create_question_response(worksheet: Worksheet, index: int) -> WorksheetQuestionResponse:
    question = worksheet.questions[index]
    picture = find_picture(question.text, index, worksheet.grade)
    return WorksheetQuestionResponse(
        topic_code=question.topic_code,
        instruction=question.instruction,
        text=remove_counters(question.text) if picture else question.text,
        marks=question.marks,
        picture=picture,
    )
