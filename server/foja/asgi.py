"""Production entry point: `uvicorn foja.asgi:app`."""

from foja.adapters import Adapters
from foja.adapters.clock import SystemClock
from foja.main import create_app
from foja.settings import Settings

app = create_app(Settings(), Adapters(clock=SystemClock()))
