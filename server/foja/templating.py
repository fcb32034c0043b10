"""Renders the Jinja templates of mail and pages. Only `.html` templates escape their values."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("foja"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_template(template_name: str, /, **context: object) -> str:
    return environment.get_template(template_name).render(context)
