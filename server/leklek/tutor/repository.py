"""Queries on one question's thread. The caller has already checked that the account owns the question."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from leklek.core.errors import ApiError, ErrorCode
from leklek.tutor.models import TutorMessage, TutorRole
from leklek.tutor.types import Progress

# Keeps the prompt inside the 4,000-token context that small model servers default to.
MAX_HISTORY_REPLY_COUNT = 6


def list_messages(session: Session, question_id: UUID) -> Sequence[TutorMessage]:
    query = select(TutorMessage).filter_by(question_item_id=question_id).order_by(TutorMessage.position)
    return session.scalars(query).all()


def list_recent_replies(session: Session, question_id: UUID) -> Sequence[TutorMessage]:
    """Return the latest complete replies, oldest first, with the messages that they answer."""
    query = (
        select(TutorMessage)
        .options(joinedload(TutorMessage.reply_to))
        .filter_by(question_item_id=question_id, role=TutorRole.TUTOR, is_complete=True)
        .order_by(TutorMessage.position.desc())
        .limit(MAX_HISTORY_REPLY_COUNT)
    )
    return session.scalars(query).all()[::-1]


def get_latest_progress(messages: Sequence[TutorMessage]) -> Progress:
    """An incomplete reply does not advance the dialogue, because the child may not have seen its question."""
    states = (message.progress for message in reversed(messages) if message.is_complete)
    return next(filter(None, states), Progress())


def find_reply_to(session: Session, message_id: UUID) -> TutorMessage | None:
    return session.scalar(select(TutorMessage).filter_by(reply_to_id=message_id))


def get_reply(session: Session, question_id: UUID, reply_id: UUID) -> TutorMessage:
    query = select(TutorMessage).filter_by(id=reply_id, question_item_id=question_id, role=TutorRole.TUTOR)
    reply = session.scalar(query)
    if reply is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"reply {reply_id} does not exist")
    return reply


def count_messages(session: Session, question_id: UUID) -> int:
    return session.scalars(select(func.count()).where(TutorMessage.question_item_id == question_id)).one()


def add_exchange(session: Session, question_id: UUID, message_id: UUID, text: str) -> TutorMessage:
    """Append the child's message and an empty reply, and return the reply."""
    position = count_messages(session, question_id)
    message = TutorMessage(
        id=message_id, question_item_id=question_id, position=position, role=TutorRole.CHILD, text=text
    )
    reply = TutorMessage(
        question_item_id=question_id,
        position=position + 1,
        role=TutorRole.TUTOR,
        text="",
        is_complete=False,
        reply_to=message,
        stream_count=0,
    )
    session.add(reply)
    return reply
