from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from leklek.context import AppContext
from leklek.core.database import CONNECTION_POOL_SIZE


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


def get_database_session(context: Context) -> Iterator[Session]:
    """Yield a session that commits before the response is sent and rolls back if the route raises."""
    with context.create_session() as session:
        yield session
        session.commit()


# max_concurrency queues requests outside the thread pool; without it they deadlock on the connection pool.
DatabaseSession = Annotated[
    Session, Depends(get_database_session, scope="function", max_concurrency=CONNECTION_POOL_SIZE)
]
