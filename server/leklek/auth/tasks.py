from celery import Celery
from sqlalchemy import delete

from leklek.auth.models import AuthSession, SignInCode
from leklek.context import AppContext
from leklek.core.clock import get_utc_now

CLEANUP_INTERVAL_SECONDS = 3600


def register_tasks(celery: Celery, context: AppContext) -> None:
    # shared=False keeps a task, and the context that it closes over, out of other Celery apps.
    @celery.task(name="auth.delete_expired_credentials", shared=False)
    def delete_expired_credentials() -> None:
        with context.create_session.begin() as session:
            session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_utc_now()))
            session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_utc_now()))

    celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_credentials.s())
