"""Text that users read, from `locales/<locale>/<namespace>.toml`."""

import tomllib
from functools import cache
from importlib.resources import files

from foja.models import Locale

LOCALES_DIRECTORY = files("foja") / "locales"


@cache
def load_namespace(locale: Locale, namespace: str) -> dict[str, dict[str, str]]:
    """Return the namespace's messages by section and name."""
    return tomllib.loads((LOCALES_DIRECTORY / locale / f"{namespace}.toml").read_text("utf-8"))


def translate(locale: Locale, key: str, /, **values: object) -> str:
    """Return the message at `namespace.section.name`, with `values` in its placeholders."""
    namespace, section, name = key.split(".")
    return load_namespace(locale, namespace)[section][name].format(**values)
