"""Converts rows to response bodies, which decides what the app may see."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from leklek.curriculum.catalog import find_topic
from leklek.curriculum.schemas import TopicResponse
from leklek.marking.types import Verdict
from leklek.scans.models import IS_OPEN_MISTAKE, QuestionItem, Scan, ScanStatus
from leklek.scans.schemas import (
    PageResponse,
    QuestionResponse,
    ScanResponse,
    ScanSummary,
    StepResponse,
    VerdictCounts,
)


def create_question_response(question: QuestionItem) -> QuestionResponse:
    # The child must say what they wrote before seeing anything that gives the answer away.
    is_hidden = question.verdict is Verdict.UNSURE
    topic = find_topic(question.topic_code) if question.topic_code else None
    return QuestionResponse(
        id=question.id,
        scan_id=question.scan_id,
        position=question.position,
        page_index=question.page_index,
        bbox=question.bbox,
        crop_path=f"/questions/{question.id}/crop",
        number_label=question.number_label,
        instruction=question.instruction,
        question_text=question.question_text,
        student_answer=question.student_answer,
        correct_answer="" if is_hidden else question.correct_answer,
        verdict=question.verdict,
        verdict_source=question.verdict_source,
        is_correct=question.is_correct,
        marks_earned=question.marks_earned,
        marks_available=question.marks_available,
        topic_code=question.topic_code,
        topic=TopicResponse.model_validate(topic) if topic else None,
        steps=[] if is_hidden else [StepResponse.model_validate(step) for step in question.steps],
        mistake_cause=None if is_hidden else question.mistake_cause,
        mistake_explanation=None if is_hidden else question.mistake_explanation,
        not_marked_reason=question.not_marked_reason,
        flagged_wrong=question.flagged_wrong,
        flag_reason=question.flag_reason,
        is_corrected=question.is_corrected,
    )


def create_page_responses(scan: Scan) -> list[PageResponse]:
    return [
        PageResponse(
            width=page.width,
            height=page.height,
            is_readable=page.is_readable,
            # The server ignores `version`. It is for image caches that disregard Cache-Control.
            image_path=f"/scans/{scan.id}/pages/{page_index}/image?version={page.rotation_degrees}",
            thumbnail_path=f"/scans/{scan.id}/pages/{page_index}/thumbnail?version={page.rotation_degrees}",
        )
        for page_index, page in enumerate(scan.pages)
    ]


def create_scan_summaries(session: Session, scans: Sequence[Scan]) -> list[ScanSummary]:
    """Summarise any number of scans with one query."""
    count_rows = session.execute(
        select(QuestionItem.scan_id, QuestionItem.verdict, func.count(), func.count().filter(IS_OPEN_MISTAKE))
        .where(QuestionItem.scan_id.in_([scan.id for scan in scans if scan.status is ScanStatus.MARKED]))
        .group_by(QuestionItem.scan_id, QuestionItem.verdict)
    )
    verdict_counts: dict[UUID, dict[str, int]] = defaultdict(dict)
    open_mistake_counts: Counter[UUID] = Counter()
    for scan_id, verdict, item_count, open_mistake_count in count_rows:
        verdict_counts[scan_id][verdict] = item_count
        open_mistake_counts[scan_id] += open_mistake_count
    return [
        ScanSummary(
            id=scan.id,
            child_id=scan.child_id,
            subject=scan.subject,
            status=scan.status,
            failure_reason=scan.failure_reason,
            score_earned=scan.score_earned,
            score_available=scan.score_available,
            created_at=scan.created_at,
            marked_at=scan.marked_at,
            pages=create_page_responses(scan),
            verdict_counts=VerdictCounts.model_validate(verdict_counts[scan.id]),
            open_mistake_count=open_mistake_counts[scan.id],
        )
        for scan in scans
    ]


def create_scan_response(session: Session, scan: Scan) -> ScanResponse:
    [summary] = create_scan_summaries(session, [scan])
    # A worker may have stored items since `scan` was read as `processing`.
    questions = scan.items if scan.status is ScanStatus.MARKED else []
    return ScanResponse(**dict(summary), questions=[create_question_response(item) for item in questions])
