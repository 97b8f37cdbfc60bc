"""The two short transactions around a stream. No connection is held between them."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import lock_account
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.marking.types import Verdict
from leklek.quotas.service import add_usage, require_quota
from leklek.quotas.tiers import Quota
from leklek.scans.repository import get_writable_question
from leklek.tutor import repository
from leklek.tutor.dialogue import plan_turn
from leklek.tutor.homework import create_homework
from leklek.tutor.models import TutorMessage
from leklek.tutor.schemas import TutorMessageInput
from leklek.tutor.types import Exchange, Move, Turn


@dataclass(frozen=True)
class AcceptedMessage:
    account_id: UUID
    turn: Turn
    # Detached once the stream starts. If it is complete, the stream only repeats its text.
    reply: TutorMessage


def plan_reply(session: Session, account: Account, question_id: UUID, text: str) -> Turn:
    question = get_writable_question(session, account, question_id)
    replies = repository.list_recent_replies(session, question_id)
    history = tuple(
        Exchange(reply.reply_to.text, reply.text)
        for reply in replies
        # What a child confides is never sent to the model.
        if reply.progress and reply.progress.last_move is not Move.OFFER_SUPPORT
    )
    homework = create_homework(question)
    return plan_turn(homework, repository.get_latest_progress(replies), history, text)


def accept_message(
    session: Session, account: Account, question_id: UUID, message: TutorMessageInput
) -> AcceptedMessage:
    """Store `message` and charge one turn for it, unless it is a retry."""
    # Planning comes before the lock, which on SQLite blocks every writer.
    turn = plan_reply(session, account, question_id, message.text)
    is_urgent = turn.move is Move.OFFER_SUPPORT
    if turn.homework.verdict is Verdict.UNSURE and not is_urgent:
        raise ApiError(ErrorCode.CONFLICT, f"question {question_id} is unsure; confirm its reading first")

    lock_account(session, account.id)
    if session.get(TutorMessage, message.id):
        reply = get_retried_reply(session, question_id, message)
    else:
        reply = repository.add_exchange(session, question_id, message.id, message.text)
    if not reply.is_complete:
        reply.stream_count += 1
        if reply.charged_at is None and not is_urgent:
            reply.charged_at = get_utc_now()
            require_quota(session, account, Quota.TUTOR_TURNS)
            add_usage(session, account.id, Quota.TUTOR_TURNS, reply.charged_at)
    # Committing in this thread releases the lock without waiting for the event loop.
    session.commit()
    return AcceptedMessage(account.id, turn, reply)


def get_retried_reply(session: Session, question_id: UUID, message: TutorMessageInput) -> TutorMessage:
    reply = repository.find_reply_to(session, message.id)
    if reply is None or reply.question_item_id != question_id or reply.reply_to.text != message.text:
        raise ApiError(ErrorCode.CONFLICT, f"id {message.id} belongs to a different message")
    if not reply.is_complete and reply.position != repository.count_messages(session, question_id) - 1:
        raise ApiError(ErrorCode.CONFLICT, f"message {message.id} is no longer the latest in its thread")
    return reply


def save_reply(context: AppContext, accepted: AcceptedMessage, text: str, is_complete: bool) -> None:
    """Store what a stream produced, and refund the turn if the reply still has no text."""
    with context.create_session.begin() as session:
        lock_account(session, accepted.account_id)
        reply = session.get(TutorMessage, accepted.reply.id)
        # The scan may have been deleted meanwhile, or a retry may have taken the reply over.
        if reply is None or reply.stream_count != accepted.reply.stream_count:
            return
        if text:
            reply.text, reply.is_complete, reply.progress = text, is_complete, accepted.turn.progress
        elif not reply.text and reply.charged_at:
            add_usage(session, accepted.account_id, Quota.TUTOR_TURNS, reply.charged_at, amount=-1)
            reply.charged_at = None
