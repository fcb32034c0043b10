from datetime import UTC, datetime
from typing import Annotated

import pytest
from pydantic import Field, TypeAdapter, ValidationError

from foja.field_types import (
    BlankAsNone,
    Email,
    FeeCentavos,
    HttpsUrl,
    Instant,
    LocalDate,
    PersonName,
    Phone,
    Text,
)

ShortText = Annotated[Text, Field(min_length=2, max_length=4)]


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        (Text, "  uno\ndos ", "uno\ndos"),
        (ShortText, " Jose\u0301 ", "José"),
        (PersonName, "Inés  D'Ávila\n& Hijos <Norte>", "Inés D'Ávila & Hijos <Norte>"),
        (Email, "Irene.Solis@Example.com ", "irene.solis@example.com"),
        (Annotated[Email | None, BlankAsNone], " ", None),
        (Phone, "(56) 5550-0142", "+525655500142"),
        (Phone, "+52 1 56 5550 0142", "+525655500142"),
        (Phone, "044 56 5550 0142", "+525655500142"),
        (Phone, "01 (56) 5550 0142", "+525655500142"),
        (Phone, "\u202a+52 1 56 5550 0142\u202c", "+525655500142"),
        (Phone, "+1 619 555 0142", "+16195550142"),
        (HttpsUrl, "meet.example.com/abc-def", "https://meet.example.com/abc-def"),
        (Instant, "2027-02-08T10:00:00-06:00", datetime(2027, 2, 8, 16, tzinfo=UTC)),
    ],
)
def test_field_type_normalizes_value(field_type, value, expected):
    assert TypeAdapter(field_type).validate_python(value) == expected


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        (Text, "a\x00b"),
        (Text, "a\ud800"),
        (Text, 5),
        (ShortText, " a  "),
        (ShortText, "abcde"),
        (Email, "irene@"),
        (Phone, "5550 0142"),
        (Phone, "56 5550 0142 ext. 12"),
        (HttpsUrl, "http://meet.example.com"),
        (HttpsUrl, "javascript:alert(1)"),
        (HttpsUrl, "zoom"),
        (Instant, "2027-02-08T10:00:00"),
        (Instant, 1_802_102_400),
        (Instant, "9999-12-31T23:59:59-06:00"),
        (LocalDate, "0001-01-01"),
        (FeeCentavos, 10_000_001),
        (FeeCentavos, 800.5),
        (FeeCentavos, True),
    ],
)
def test_field_type_refuses_value(field_type, value):
    with pytest.raises(ValidationError):
        TypeAdapter(field_type).validate_python(value)


def test_text_limits_appear_in_json_schema():
    schema = TypeAdapter(ShortText).json_schema()

    assert schema == {"type": "string", "minLength": 2, "maxLength": 4}
