"""The HTTP surface: routes, error handlers and the body limit. It needs no settings."""

from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from foja.body_limit import MAX_JSON_BODY_BYTES, BodyLimitMiddleware
from foja.error_handlers import register_error_handlers
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.health.router import router as health_router

ROUTERS = [
    health_router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Foja API",
        version=version("foja"),
        lifespan=lifespan,
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses=document_errors(
            ErrorCode.PAYLOAD_TOO_LARGE,
            ErrorCode.VALIDATION_FAILED,
            ErrorCode.SERVER_ERROR,
            ErrorCode.SERVICE_UNAVAILABLE,
        ),
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    for router in ROUTERS:
        app.include_router(router)
    return app
