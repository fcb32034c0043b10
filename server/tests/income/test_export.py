import csv
from codecs import BOM_UTF8
from io import StringIO

import pytest

from foja.income import export
from foja.models import (
    Locale,
)
from tests.factories import create_case, create_client
from tests.income.factories import create_completed_appointment
from tests.payments.factories import post_payment


async def export_rows(lawyer_api, **params):
    response = await lawyer_api.get("/income/export", params=params)
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


async def test_export_is_a_utf8_attachment_with_a_byte_order_mark(lawyer_api):
    response = await lawyer_api.get("/income/export")

    assert response.content.startswith(BOM_UTF8)
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.headers["content-disposition"] == 'attachment; filename="ingresos-2027-02.csv"'


async def test_export_lists_a_completed_appointment_on_its_local_date(lawyer_api, session, lawyer):
    await create_completed_appointment(session, lawyer, "2027-02-01T05:30Z", fee_centavos=125_050)

    (row,) = await export_rows(lawyer_api, period="last_month")

    expected = {"Fecha": "2027-01-31", "Honorarios (MXN)": "1250.50", "Cobrado (MXN)": ""}
    assert row.items() >= expected.items()


async def test_export_lists_a_payment(lawyer_api, session, client):
    case = await create_case(session, client, docket_number="3/2026")
    await post_payment(lawyer_api, case, reference="002180123456789012")

    assert await export_rows(lawyer_api) == [
        {
            "Fecha": "2027-02-05",
            "Concepto": "Pago recibido",
            "Cliente": "José Ángel Muñoz",
            "Asunto": "Pensión alimenticia",
            "Número de expediente": "'3/2026",
            "Honorarios (MXN)": "",
            "Cobrado (MXN)": "300.00",
            "Forma de pago": "Transferencia",
            "Referencia": "'002180123456789012",
        }
    ]


@pytest.mark.parametrize(
    ("full_name", "expected_cell"),
    [
        ("Inés D'Ávila & Hijos <Norte>, S.C.", "Inés D'Ávila & Hijos <Norte>, S.C."),
        ('Ana",=1+1', 'Ana",=1+1'),
        ("=1+1", "'=1+1"),
        ("+1+1", "'+1+1"),
        ("-1+1", "'-1+1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\uff1d1+1", "'\uff1d1+1"),
    ],
)
async def test_export_keeps_a_name_as_text(lawyer_api, session, lawyer, full_name, expected_cell):
    client = await create_client(session, lawyer, full_name=full_name)
    await create_completed_appointment(session, lawyer, client=client)

    assert [row["Cliente"] for row in await export_rows(lawyer_api)] == [expected_cell]


async def test_export_continues_across_batches(lawyer_api, case, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    dates = [f"2027-02-0{day}" for day in range(1, 6)]
    for paid_on in dates:
        await post_payment(lawyer_api, case, paidOn=paid_on)

    assert [row["Fecha"] for row in await export_rows(lawyer_api)] == dates


async def test_export_uses_the_lawyers_locale(lawyer_api, session, lawyer):
    lawyer.locale = Locale.EN
    await create_completed_appointment(session, lawyer)

    assert [row["Entry"] for row in await export_rows(lawyer_api)] == ["Completed appointment"]


async def test_export_omits_another_lawyers_rows(lawyer_api, other_lawyer_api, session, lawyer):
    await post_payment(lawyer_api, await create_completed_appointment(session, lawyer))

    assert await export_rows(other_lawyer_api) == []
