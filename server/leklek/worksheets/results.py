"""A worksheet's result, derived on each read so that it follows changed verdicts and deleted scans."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from leklek.marking.types import Verdict
from leklek.scans.models import SCORED_VERDICTS, QuestionItem, Scan
from leklek.worksheets.models import AnsweredPage, Worksheet
from leklek.worksheets.schemas import WorksheetResult


@dataclass(frozen=True)
class PageScore:
    page: AnsweredPage
    earned: float
    available: float
    unsure_count: int


def load_results(session: Session, worksheets: Sequence[Worksheet]) -> dict[UUID, WorksheetResult]:
    """Return the results by worksheet id. A sibling's scan is the sibling's work, and is left out."""
    latest_scores: defaultdict[UUID, dict[int, PageScore]] = defaultdict(dict)
    latest_scan_ids = {}
    for score in _list_page_scores(session, worksheets):
        latest_scores[score.page.worksheet_id][score.page.worksheet_page_index] = score
        latest_scan_ids[score.page.worksheet_id] = score.page.scan_id
    return {
        worksheet_id: WorksheetResult(
            scan_id=latest_scan_ids[worksheet_id],
            marked_page_count=len(scores),
            score_earned=sum(score.earned for score in scores.values()),
            score_available=sum(score.available for score in scores.values()),
            unsure_count=sum(score.unsure_count for score in scores.values()),
        )
        for worksheet_id, scores in latest_scores.items()
    }


def _list_page_scores(session: Session, worksheets: Sequence[Worksheet]) -> list[PageScore]:
    """Return the score of every photographed page, oldest first."""
    is_scored = QuestionItem.verdict.in_(SCORED_VERDICTS)
    is_on_page = and_(
        QuestionItem.scan_id == Scan.id, QuestionItem.page_index == AnsweredPage.scan_page_index
    )
    rows = session.execute(
        select(
            AnsweredPage,
            func.coalesce(func.sum(QuestionItem.marks_earned).filter(is_scored), 0),
            func.coalesce(func.sum(QuestionItem.marks_available).filter(is_scored), 0),
            func.count().filter(QuestionItem.verdict == Verdict.UNSURE),
        )
        .join(Worksheet, Worksheet.id == AnsweredPage.worksheet_id)
        .join(Scan, and_(Scan.id == AnsweredPage.scan_id, Scan.child_id == Worksheet.child_id))
        .join(QuestionItem, is_on_page)
        .where(Worksheet.id.in_([worksheet.id for worksheet in worksheets]))
        .group_by(AnsweredPage.scan_id, AnsweredPage.scan_page_index, Scan.created_at)
        .order_by(Scan.created_at, AnsweredPage.scan_page_index)
    )
    return [PageScore(*row) for row in rows]
