from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request, params
from sqlalchemy.orm import Session

from leklek.context import AppContext
from leklek.core.database import CONNECTION_POOL_SIZE

# Low enough that the limited routes together cannot take all of a process's 40 threads.
MAX_ROUTE_CONCURRENCY = 4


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


async def hold_route_slot() -> AsyncIterator[None]:
    yield


def limit_route_concurrency() -> params.Depends:
    """Return a limit for one route that can block for seconds. Its other requests wait without a thread."""
    return params.Depends(hold_route_slot, scope="function", max_concurrency=MAX_ROUTE_CONCURRENCY)
