from collections import Counter
from random import Random
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import lock_account
from leklek.children.models import Child
from leklek.children.service import get_active_child
from leklek.context import AppContext
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.media import MediaStore, get_child_prefix
from leklek.core.rate_limits import enforce_rate_limit
from leklek.marking.practice_sheet.codes import generate_worksheet_code
from leklek.mastery.service import list_masteries
from leklek.quotas.service import add_usage, require_quota
from leklek.quotas.tiers import Quota
from leklek.worksheets.composition import CompositionOptions, compose_questions
from leklek.worksheets.models import Worksheet
from leklek.worksheets.pdf.document import RenderedWorksheet, render_worksheet
from leklek.worksheets.repository import find_worksheet, list_recent_question_texts
from leklek.worksheets.schemas import WorksheetInput
from leklek.worksheets.topics import RankedTopic, rank_topics
from leklek.worksheets.types import MAX_TOPIC_COUNT, WorksheetContent

# Quota is charged only for a stored worksheet, so it does not bound the model calls of parallel requests.
GENERATION_RATE = "20/minute"


def list_practice_topics(context: AppContext, session: Session, child: Child) -> list[RankedTopic]:
    """Return the topics that each subject's next worksheet would have, the most useful first."""
    topic_counts: Counter[str] = Counter()
    practice_topics = []
    for ranked in _rank_child_topics(context, session, child):
        topic_counts[ranked.topic.subject] += 1
        if topic_counts[ranked.topic.subject] <= MAX_TOPIC_COUNT:
            practice_topics.append(ranked)
    return practice_topics


def generate_worksheet(context: AppContext, account: Account, request: WorksheetInput) -> Worksheet:
    """Create a worksheet and charge for it in one transaction. A repeated request returns the first one."""
    with context.create_session.begin() as session:
        if existing_worksheet := _find_repeat_or_require_quota(session, account, request):
            return existing_worksheet
        options = _load_composition_options(context, session, account, request)

    enforce_rate_limit(context.services.rate_limiter, GENERATION_RATE, "worksheets", str(account.id))
    questions = compose_questions(options, context.services.model_client, Random())
    rendered = render_worksheet(
        WorksheetContent(generate_worksheet_code(), request.subject, options.grade, options.locale, questions)
    )

    with context.create_session.begin() as session:
        # A parallel request may have stored this id, or used the last of the quota, in the meantime.
        if existing_worksheet := _find_repeat_or_require_quota(session, account, request):
            return existing_worksheet
        child = get_active_child(session, account, request.child_id)
        return store_worksheet(session, context.media, child, request.id, rendered)


def store_worksheet(
    session: Session, media: MediaStore, child: Child, worksheet_id: UUID, rendered: RenderedWorksheet
) -> Worksheet:
    """Add the worksheet, its PDF and its use of quota."""
    content = rendered.content
    worksheet = Worksheet(
        id=worksheet_id,
        account_id=child.account_id,
        child_id=child.id,
        code=content.code,
        subject=content.subject,
        grade=content.grade,
        topic_codes=content.topic_codes,
        questions=content.questions,
        pages=rendered.pages,
        pdf_key=f"{get_child_prefix(child.account_id, child.id)}/worksheets/{worksheet_id}.pdf",
    )
    session.add(worksheet)
    try:
        session.flush()
    except IntegrityError:
        raise ApiError(ErrorCode.NOT_FOUND, f"worksheet id {worksheet_id} is not available") from None
    add_usage(session, child.account_id, Quota.WORKSHEETS, worksheet.created_at)
    media.write_file(worksheet.pdf_key, rendered.pdf)
    return worksheet


def _find_repeat_or_require_quota(
    session: Session, account: Account, request: WorksheetInput
) -> Worksheet | None:
    lock_account(session, account.id)
    worksheet = find_worksheet(session, account, request.id)
    if worksheet is None:
        require_quota(session, account, Quota.WORKSHEETS)
    return worksheet


def _load_composition_options(
    context: AppContext, session: Session, account: Account, request: WorksheetInput
) -> CompositionOptions:
    child = get_active_child(session, account, request.child_id)
    ranked_topics = _rank_child_topics(context, session, child)
    return CompositionOptions(
        topics=[ranked.topic for ranked in ranked_topics if ranked.topic.subject is request.subject],
        topic_count=request.topic_count,
        grade=child.grade,
        locale=account.locale,
        recent_texts=list_recent_question_texts(session, child, request.subject),
    )


def _rank_child_topics(context: AppContext, session: Session, child: Child) -> list[RankedTopic]:
    has_model = context.services.model_client is not None
    return rank_topics(list_masteries(session, child.id), child.grade, has_model)
