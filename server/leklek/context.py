"""What an entry point hands to the API and the worker."""

from collections.abc import Mapping
from dataclasses import dataclass

from limits.strategies import RateLimiter
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from leklek.auth.senders import MailSender, SmsSender
from leklek.billing.verifier import Store, StoreVerifier
from leklek.core.database import create_database_engine
from leklek.core.media import MediaStore
from leklek.core.task_queue import TaskQueue
from leklek.llm.client import ModelClient
from leklek.scans.page_marker import PageMarker
from leklek.settings import Settings


@dataclass(frozen=True)
class Services:
    """Connections to other systems. `None` or a missing key means that one is not configured."""

    mail_sender: MailSender
    sms_sender: SmsSender | None
    task_queue: TaskQueue
    rate_limiter: RateLimiter
    model_client: ModelClient | None
    page_marker: PageMarker
    store_verifiers: Mapping[Store, StoreVerifier]


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    engine: Engine
    create_session: sessionmaker[Session]
    media: MediaStore


def create_context(settings: Settings, services: Services) -> AppContext:
    engine = create_database_engine(settings.database_url)
    return AppContext(
        settings=settings,
        services=services,
        engine=engine,
        create_session=sessionmaker(engine, expire_on_commit=False),
        media=MediaStore(settings.media_directory),
    )
