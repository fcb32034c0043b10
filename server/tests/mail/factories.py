from foja.mail.content import MailContent
from foja.models import Locale


def build_mail_content(**overrides: object) -> MailContent:
    values = {
        "locale": Locale.ES,
        "subject": "Asunto",
        "heading": "Encabezado",
        "paragraphs": ["Párrafo."],
        "footer": "Pie.",
    }
    return MailContent(**values | overrides)
