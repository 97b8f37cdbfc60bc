"""Development entry point: the real API and worker, with stand-ins for mail, SMS and the stores."""

import logging

from celery import Celery
from fastapi.middleware.cors import CORSMiddleware
from kombu.transport.sqlalchemy import Transport
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from dev.fake_store import FakeStoreVerifier
from dev.outbox import CodeHeaderMiddleware, Outbox
from dev.seed.router import router as seed_router
from dev.settings import DevSettings, create_settings
from leklek.app import create_app
from leklek.billing.verifier import Store
from leklek.context import Services
from leklek.core.log_setup import configure_logging
from leklek.core.task_queue import CeleryTaskQueue, create_celery, create_redis_celery
from leklek.llm.client import load_optional_model_client
from leklek.scans.page_marker import PipelinePageMarker
from leklek.worker import register_all_tasks

SQLITE_BROKER_POLLING_SECONDS = 0.1


def create_dev_celery(dev_settings: DevSettings) -> Celery:
    if dev_settings.redis_url:
        return create_redis_celery(dev_settings.redis_url)
    # Kombu passes transport options on to SQLAlchemy, which rejects this one.
    Transport.polling_interval = SQLITE_BROKER_POLLING_SECONDS
    return create_celery(f"sqla+sqlite:///{dev_settings.data_directory / 'broker.sqlite'}")


# An entry for each request would bury the sign-in codes in the terminal.
configure_logging(logging.WARNING)
dev_settings = DevSettings()
settings = create_settings(dev_settings)
celery = create_dev_celery(dev_settings)
outbox = Outbox()
model_client = load_optional_model_client()
services = Services(
    mail_sender=outbox,
    sms_sender=outbox,
    task_queue=CeleryTaskQueue(celery),
    rate_limiter=MovingWindowRateLimiter(MemoryStorage()),
    model_client=model_client,
    page_marker=PipelinePageMarker(model_client),
    store_verifiers=dict.fromkeys(Store, FakeStoreVerifier()),
)

app = create_app(settings, services)
app.add_middleware(CodeHeaderMiddleware)
app.include_router(seed_router)
# The browser preview has another origin than the API; a phone needs no CORS.
app.add_middleware(
    CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
)
register_all_tasks(celery, app.state.context)
