"""A child's open mistakes: counted, listed by topic, or in rounds to correct."""

from uuid import UUID

from sqlalchemy import Select, case, func
from sqlalchemy.orm import Session

from leklek.core.school import Subject
from leklek.mistakes.schemas import (
    CorrectionCounts,
    CorrectionRoundResponse,
    MistakeGroup,
    MistakeListResponse,
    MistakeResponse,
    MistakeSummaryResponse,
)
from leklek.scans.models import IS_MISTAKE, IS_OPEN_MISTAKE, QuestionItem, Scan
from leklek.scans.question_queries import (
    NEWEST_FIRST,
    count_questions,
    load_question_page,
    load_questions,
    select_question_ids,
)
from leklek.scans.responses import create_question_response

# Few enough for a child to finish in one sitting.
ROUND_SIZE = 10
SUBJECT_ORDER = case(*((Scan.subject == subject, index) for index, subject in enumerate(Subject)))


def select_open_mistakes(
    child_id: UUID, subject: Subject | None = None, scan_id: UUID | None = None
) -> Select[UUID]:
    id_query = select_question_ids(child_id, IS_OPEN_MISTAKE)
    if subject:
        id_query = id_query.where(Scan.subject == subject)
    if scan_id:
        id_query = id_query.where(Scan.id == scan_id)
    return id_query


def create_mistake_response(question: QuestionItem) -> MistakeResponse:
    scan_fields = {"subject": question.scan.subject, "scanned_at": question.scan.created_at}
    return MistakeResponse.model_validate(dict(create_question_response(question)) | scan_fields)


def count_corrections(session: Session, child_id: UUID) -> CorrectionCounts:
    mistake_count, corrected_count = session.execute(
        select_question_ids(child_id, IS_MISTAKE).with_only_columns(
            func.count(), func.count(QuestionItem.corrected_at)
        )
    ).one()
    return CorrectionCounts(open_count=mistake_count - corrected_count, corrected_count=corrected_count)


def summarize_mistakes(session: Session, child_id: UUID) -> MistakeSummaryResponse:
    group_rows = session.execute(
        select_open_mistakes(child_id)
        .with_only_columns(Scan.subject, QuestionItem.topic_code, func.count().label("open_count"))
        .group_by(Scan.subject, QuestionItem.topic_code)
    )
    groups = [MistakeGroup.model_validate(row) for row in group_rows]
    return MistakeSummaryResponse(**dict(count_corrections(session, child_id)), groups=groups)


def list_mistakes(session: Session, id_query: Select[UUID], offset: int) -> MistakeListResponse:
    sorted_query = id_query.order_by(SUBJECT_ORDER, QuestionItem.topic_code.nulls_last(), *NEWEST_FIRST)
    page = load_question_page(session, sorted_query, offset)
    return MistakeListResponse(
        mistakes=[create_mistake_response(question) for question in page.questions],
        next_offset=page.next_offset,
    )


def create_round(
    session: Session, id_query: Select[UUID], question_id: UUID | None, offset: int
) -> CorrectionRoundResponse:
    round_query = id_query.where(QuestionItem.id == question_id) if question_id else id_query
    questions = load_questions(session, round_query.order_by(*NEWEST_FIRST), offset, ROUND_SIZE)
    return CorrectionRoundResponse(
        mistakes=[create_mistake_response(question) for question in questions],
        open_count=count_questions(session, id_query),
    )
