"""Development entry point of the Celery worker."""

from dev_server.environment import adapters, settings
from foja.celery_app import create_celery_app

app = create_celery_app(settings, adapters)
