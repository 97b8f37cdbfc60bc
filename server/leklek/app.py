from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import ASGIApp, Lifespan

from leklek.accounts.router import router as accounts_router
from leklek.auth.router import router as auth_router
from leklek.billing.router import router as billing_router
from leklek.children.router import router as children_router
from leklek.context import Services, create_context
from leklek.core.cache_control import NoStoreMiddleware
from leklek.core.error_handlers import register_error_handlers
from leklek.core.errors import ErrorResponse
from leklek.core.request_log import RequestLogMiddleware
from leklek.health.router import router as health_router
from leklek.lessons.router import router as lessons_router
from leklek.mistakes.router import router as mistakes_router
from leklek.parent_pin.router import router as parent_pin_router
from leklek.privacy.router import router as privacy_router
from leklek.quotas.router import router as quotas_router
from leklek.reports.router import router as reports_router
from leklek.review.router import router as review_router
from leklek.scans.router import router as scans_router
from leklek.settings import Settings
from leklek.tutor.router import router as tutor_router
from leklek.worksheets.router import router as worksheets_router

# The scan upload route sets its own, larger limit.
MAX_JSON_BODY_BYTES = 64 * 1024

ROUTERS = (
    accounts_router,
    auth_router,
    billing_router,
    children_router,
    health_router,
    lessons_router,
    mistakes_router,
    parent_pin_router,
    privacy_router,
    quotas_router,
    reports_router,
    review_router,
    scans_router,
    tutor_router,
    worksheets_router,
)


class LoggedApi(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # add_middleware would put it inside the error middleware, whose 500 responses it must see.
        return RequestLogMiddleware(super().build_middleware_stack())


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes without a context, which is enough to generate the OpenAPI document."""
    api = LoggedApi(
        title="Leklek API",
        version=version("leklek"),
        openapi_url=None,
        lifespan=lifespan,
        max_body_size=MAX_JSON_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    api.add_middleware(NoStoreMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(settings: Settings, services: Services, lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = create_api(lifespan)
    app.state.context = create_context(settings, services)
    return app
