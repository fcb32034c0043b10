"""Production entry point: `celery --app foja.worker worker` and `celery --app foja.worker beat`."""

from foja.adapters.production import create_production_adapters
from foja.celery_app import create_celery_app
from foja.logs import configure_logging
from foja.settings import Settings

settings = Settings()
configure_logging(settings.log_level)
app = create_celery_app(settings, create_production_adapters(settings))
