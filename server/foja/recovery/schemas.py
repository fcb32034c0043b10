from foja.field_types import Email
from foja.schemas import RequestModel


class RecoveryRequest(RequestModel):
    email: Email
