"""A parent's review of flagged and not-marked questions."""

from uuid import UUID

from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import lock_account
from leklek.core.errors import ApiError, ErrorCode
from leklek.curriculum.catalog import get_general_topic
from leklek.marking.types import Verdict, VerdictSource
from leklek.review.schemas import ReviewListResponse, ReviewQuestion
from leklek.scans.models import NEEDS_REVIEW, QuestionItem
from leklek.scans.question_queries import (
    NEWEST_FIRST,
    count_questions,
    load_question_page,
    select_question_ids,
)
from leklek.scans.repository import get_writable_question
from leklek.scans.responses import create_question_response
from leklek.scans.scoring import refresh_score_and_mastery

# A not-marked question stores no marks, so it is worth this many once a parent marks it.
DEFAULT_MARKS_AVAILABLE = 1


def count_review_questions(session: Session, child_id: UUID) -> int:
    return count_questions(session, select_question_ids(child_id, NEEDS_REVIEW))


def create_review_question(question: QuestionItem) -> ReviewQuestion:
    return ReviewQuestion(
        **dict(create_question_response(question)),
        subject=question.scan.subject,
        scanned_at=question.scan.created_at,
    )


def list_review_questions(session: Session, child_id: UUID, offset: int) -> ReviewListResponse:
    page = load_question_page(
        session, select_question_ids(child_id, NEEDS_REVIEW).order_by(*NEWEST_FIRST), offset
    )
    return ReviewListResponse(
        questions=[create_review_question(question) for question in page.questions],
        next_offset=page.next_offset,
    )


def set_verdict(session: Session, account: Account, question_id: UUID, verdict: Verdict) -> QuestionItem:
    lock_account(session, account.id)
    question = get_writable_question(session, account, question_id)
    if verdict is Verdict.PARTIAL and question.verdict is not Verdict.PARTIAL:
        raise ApiError(ErrorCode.CONFLICT, f"question {question_id} is {question.verdict}, not partial")

    question.verdict = verdict
    question.verdict_source = VerdictSource.PARENT
    question.flagged_wrong = False
    question.not_marked_reason = None
    question.topic_code = question.topic_code or get_general_topic(question.scan.subject).code
    question.marks_available = question.marks_available or DEFAULT_MARKS_AVAILABLE
    if verdict is Verdict.CORRECT:
        question.marks_earned = question.marks_available
        question.corrected_at = None
    elif verdict is Verdict.INCORRECT:
        question.marks_earned = 0
    refresh_score_and_mastery(session, question.scan, {question.topic_code})
    return question
