"""Production entry point: `uvicorn foja.asgi:app`."""

import gc

from foja.adapters.clock import SystemClock
from foja.logs import configure_logging
from foja.main import create_app
from foja.settings import Settings

settings = Settings()
configure_logging(settings.log_level)
app = create_app(settings, SystemClock())

# Otherwise each full collection traverses every imported object, and pauses all requests.
gc.collect()
gc.freeze()
