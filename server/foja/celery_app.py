"""Runs the periodic jobs on Celery: beat enqueues them in Redis and any worker takes them."""

import asyncio

import structlog
from celery import Celery

from foja.adapters import Adapters
from foja.database import create_pooled_engine, create_session_factory
from foja.jobs import PeriodicJob, list_periodic_jobs
from foja.settings import Settings

# Workers discard older runs, so that no backlog builds up while they are down.
RUN_EXPIRY_SECONDS = 60

logger = structlog.get_logger()


def create_celery_app(settings: Settings, adapters: Adapters) -> Celery:
    app = Celery("foja", broker=settings.redis_url)
    app.conf.update(
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        # Keeps the configuration of `foja.logs`.
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    for job in list_periodic_jobs(settings, adapters):
        register_job(app, job, settings)
    return app


def register_job(app: Celery, job: PeriodicJob, settings: Settings) -> None:
    async def run_job() -> None:
        # Connections belong to one event loop, so each run has its own pool.
        engine = create_pooled_engine(settings)
        try:
            await job.run(create_session_factory(engine))
        finally:
            await engine.dispose()

    # Celery does not await an `async def` task.
    @app.task(name=job.name, shared=False)
    def run_job_synchronously() -> None:
        try:
            asyncio.run(run_job())
        except Exception:
            # Celery's own report would quote the error's message, which can hold personal data.
            logger.exception("job_failed", job=job.name)

    app.add_periodic_task(
        job.interval_seconds, run_job_synchronously.s(), name=job.name, expires=RUN_EXPIRY_SECONDS
    )
