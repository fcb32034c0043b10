"""The HTTP surface: routes, error handlers and the body limit. It needs no settings."""

from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from foja.agenda.router import router as agenda_router
from foja.appointments.router import router as appointments_router
from foja.auth.router import router as auth_router
from foja.auth.security_router import router as security_router
from foja.availability.router import router as availability_router
from foja.blocks.router import router as blocks_router
from foja.body_limit import MAX_JSON_BODY_BYTES, BodyLimitMiddleware
from foja.calendar_feed.router import router as calendar_feed_router
from foja.cases.router import router as cases_router
from foja.clients.router import router as clients_router
from foja.conflicts_of_interest.router import router as conflicts_of_interest_router
from foja.data_export.router import router as data_export_router
from foja.deadlines.router import router as deadlines_router
from foja.deletion.router import router as deletion_router
from foja.devices.router import router as devices_router
from foja.directory.appointments_router import router as directory_appointments_router
from foja.directory.lawyers_router import router as directory_lawyers_router
from foja.error_handlers import register_error_handlers
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.events.router import router as events_router
from foja.health.router import router as health_router
from foja.hearings.router import router as hearings_router
from foja.income.router import router as income_router
from foja.lawyers.router import router as lawyers_router
from foja.moderation.router import router as moderation_router
from foja.notifications.router import router as notifications_router
from foja.pages.router import router as pages_router
from foja.payments.router import router as payments_router
from foja.photos.router import router as photos_router
from foja.proposals.router import router as proposals_router
from foja.recovery.router import router as recovery_router
from foja.reports.router import router as reports_router
from foja.request_log import RequestLogMiddleware
from foja.response_headers import DefaultHeadersMiddleware
from foja.schedule.router import router as schedule_router

ROUTERS = [
    health_router,
    auth_router,
    lawyers_router,
    devices_router,
    schedule_router,
    blocks_router,
    availability_router,
    appointments_router,
    proposals_router,
    clients_router,
    cases_router,
    conflicts_of_interest_router,
    hearings_router,
    deadlines_router,
    agenda_router,
    payments_router,
    income_router,
    reports_router,
    calendar_feed_router,
    notifications_router,
    events_router,
    directory_lawyers_router,
    directory_appointments_router,
    moderation_router,
    photos_router,
    recovery_router,
    security_router,
    deletion_router,
    data_export_router,
    pages_router,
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
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
