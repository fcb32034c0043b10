from string import Formatter

from foja.models import Locale
from foja.translations import LOCALES_DIRECTORY, load_namespace


def list_placeholders_by_key(locale):
    namespaces = [
        file.name.removesuffix(".toml") for file in (LOCALES_DIRECTORY / locale).iterdir()
    ]
    return {
        (namespace, section, name): {
            field for _, field, _, _ in Formatter().parse(message) if field
        }
        for namespace in namespaces
        for section, messages in load_namespace(locale, namespace).items()
        for name, message in messages.items()
    }


def test_locales_have_same_keys_and_placeholders():
    assert list_placeholders_by_key(Locale.EN) == list_placeholders_by_key(Locale.ES)
