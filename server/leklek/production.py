"""Production entry point: `uvicorn leklek.production:app` and `celery -A leklek.production:celery`."""

from celery import Celery
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from leklek.app import create_app
from leklek.auth.senders import HttpSmsSender, SmtpMailSender
from leklek.billing.stores.factory import create_store_verifiers
from leklek.context import Services
from leklek.core.log_setup import configure_logging
from leklek.core.task_queue import BROKER_TIMEOUT_SECONDS, CeleryTaskQueue, create_redis_celery
from leklek.llm.client import ModelClient
from leklek.scans.page_marker import PipelinePageMarker
from leklek.settings import ProductionSettings, load_production_settings
from leklek.warm_up import warm_up_api
from leklek.worker import register_all_tasks


def create_services(settings: ProductionSettings, celery: Celery) -> Services:
    sms_url = settings.sms_gateway_url
    rate_limit_storage = RedisStorage(
        settings.redis_url, wrap_exceptions=True, socket_timeout=BROKER_TIMEOUT_SECONDS
    )
    model_client = ModelClient(settings)
    return Services(
        mail_sender=SmtpMailSender(settings),
        sms_sender=HttpSmsSender(sms_url, settings.sms_gateway_token) if sms_url else None,
        task_queue=CeleryTaskQueue(celery),
        rate_limiter=MovingWindowRateLimiter(rate_limit_storage),
        model_client=model_client,
        page_marker=PipelinePageMarker(model_client),
        store_verifiers=create_store_verifiers(settings),
    )


configure_logging()
settings = load_production_settings()
celery = create_redis_celery(settings.redis_url)
app = create_app(settings, create_services(settings, celery), lifespan=warm_up_api)
register_all_tasks(celery, app.state.context)
