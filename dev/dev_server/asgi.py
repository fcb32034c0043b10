"""Development entry point of the API."""

from fastapi.middleware.cors import CORSMiddleware

from dev_server.environment import adapters, settings
from dev_server.router import router
from foja.main import create_app

api = create_app(settings, adapters.clock)
api.include_router(router)

# The preview is served from directory_base_url. Wrapping the whole application adds the CORS
# headers to 500 responses too, which the browser would otherwise report as network errors.
app = CORSMiddleware(
    api,
    allow_origins=[
        settings.directory_base_url,
        settings.directory_base_url.replace("localhost", "127.0.0.1"),
    ],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
