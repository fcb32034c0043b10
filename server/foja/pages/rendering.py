"""HTML pages in the app's style. They run no script and load nothing."""

from collections.abc import Mapping
from functools import partial
from typing import Any

from fastapi.responses import HTMLResponse

from foja.models import Locale
from foja.templating import render_template
from foja.translations import translate

APP_URL_PREFIX = "foja://"

# The OpenAPI description of a response that is a page.
HTML_CONTENT: dict[str, Any] = {"content": {"text/html": {}}}

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    # The reset page's URL holds its token.
    "Referrer-Policy": "no-referrer",
}


def render_page(
    template_name: str, locale: Locale, *, status_code: int = 200, **context: object
) -> HTMLResponse:
    html = render_template(
        f"pages/{template_name}", locale=locale, translate=partial(translate, locale), **context
    )
    return HTMLResponse(html, status_code, SECURITY_HEADERS)


def render_message_page(
    section: str,
    locale: Locale,
    *,
    status_code: int = 200,
    headers: Mapping[str, str] | None = None,
) -> HTMLResponse:
    """Render the texts of `section` in the `pages` namespace, with a button that opens the app."""
    response = render_page(
        "message.html", locale, status_code=status_code, section=section, app_url=APP_URL_PREFIX
    )
    response.headers.update(headers or {})
    return response
