from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from leklek.accounts.models import Account
from leklek.core.errors import ApiError, ErrorCode
from leklek.dependencies import Context

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
def check_health(context: Context) -> None:
    """Succeeds when the migrated database and the task broker both answer."""
    try:
        with context.create_session() as session:
            session.execute(select(Account.id).limit(1))
    except SQLAlchemyError:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database is unreachable or not migrated") from None
    if not context.services.task_queue.is_reachable():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "task broker is unreachable")
