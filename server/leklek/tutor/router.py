from uuid import UUID

import structlog
from fastapi import APIRouter
from sse_starlette import EventSourceResponse

from leklek.auth.dependencies import CurrentAccount
from leklek.dependencies import Context, DatabaseSession
from leklek.scans.repository import get_question
from leklek.tutor import repository
from leklek.tutor.event_stream import TutorEventStream
from leklek.tutor.schemas import (
    ReplyReportInput,
    TutorEvent,
    TutorMessageInput,
    TutorMessageResponse,
    TutorThreadResponse,
)
from leklek.tutor.service import accept_message
from leklek.tutor.suggestions import list_suggestions

# The app treats 20 s without a byte as a dropped stream.
PING_INTERVAL_SECONDS = 5

logger = structlog.get_logger()
router = APIRouter(tags=["tutor"])


@router.get("/tutor/{question_id}")
def get_tutor_thread(
    question_id: UUID, account: CurrentAccount, session: DatabaseSession
) -> TutorThreadResponse:
    question = get_question(session, account, question_id)
    messages = repository.list_messages(session, question.id)
    return TutorThreadResponse(
        messages=[TutorMessageResponse.model_validate(message) for message in messages],
        suggestions=list_suggestions(
            question.verdict, repository.get_latest_progress(messages), account.locale
        ),
    )


@router.post(
    "/tutor/{question_id}", response_class=EventSourceResponse, responses={200: {"model": TutorEvent}}
)
def send_tutor_message(
    question_id: UUID,
    body: TutorMessageInput,
    account: CurrentAccount,
    session: DatabaseSession,
    context: Context,
) -> EventSourceResponse:
    accepted = accept_message(session, account, question_id, body)
    return EventSourceResponse(TutorEventStream(context, accepted), ping=PING_INTERVAL_SECONDS)


@router.put("/tutor/{question_id}/replies/{reply_id}/report")
def report_tutor_reply(
    question_id: UUID,
    reply_id: UUID,
    body: ReplyReportInput,
    account: CurrentAccount,
    session: DatabaseSession,
) -> TutorMessageResponse:
    reply = repository.get_reply(session, get_question(session, account, question_id).id, reply_id)
    reply.report_reason = body.reason
    logger.warning("tutor_reply_reported", reply_id=str(reply.id), reason=body.reason.value)
    return TutorMessageResponse.model_validate(reply)
