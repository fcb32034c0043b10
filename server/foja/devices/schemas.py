from typing import Annotated

from pydantic import Field

from foja.field_types import Text
from foja.models import DevicePlatform
from foja.schemas import RequestModel


class DeviceRegistration(RequestModel):
    token: Annotated[Text, Field(min_length=1, max_length=4096)]
    platform: DevicePlatform
