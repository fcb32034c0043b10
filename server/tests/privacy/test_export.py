from base64 import b64decode

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import insert

from foja.data_export.service import ROWS_PER_CHUNK
from foja.data_export.tables import OWNER_FILTER_BY_MODEL
from foja.models import Client
from tests.auth.factories import PASSWORD_HASH
from tests.clock import NOW
from tests.databases import dump_rows
from tests.photos.images import PNG
from tests.privacy.practice import fill_every_table


@pytest.fixture
async def export(lawyer_api, session, lawyer):
    lawyer.password_hash = PASSWORD_HASH
    await fill_every_table(session, lawyer)
    return await lawyer_api.get("/me/export")


async def test_export_has_every_row_of_every_exported_table(engine, export):
    rows_by_table = await dump_rows(engine)
    table_names = [model.__tablename__ for model in OWNER_FILTER_BY_MODEL]

    exported_counts = {name: len(export.json()[to_camel(name)]) for name in table_names}

    assert exported_counts == {name: len(rows_by_table[name]) for name in table_names}


async def test_export_has_nothing_of_other_lawyer(lawyer_api, session, export, other_lawyer):
    await fill_every_table(session, other_lawyer)

    response = await lawyer_api.get("/me/export")

    assert response.json() == export.json()


async def test_export_has_no_password_or_token_hash(export):
    assert PASSWORD_HASH not in export.text
    assert 'Hash":' not in export.text


async def test_export_keeps_case_notes_unchanged(export):
    assert export.json()["caseFiles"][0]["notes"] == 'Línea "uno"\nLínea dos'


async def test_export_has_photo_as_base64(export):
    assert b64decode(export.json()["photos"][0]["content"]) == PNG


async def test_export_is_attachment_named_after_local_date(export):
    assert export.headers["Content-Disposition"] == 'attachment; filename="foja-2027-02-07.json"'


async def test_export_joins_chunks_into_one_array(lawyer_api, session, lawyer):
    row_count = ROWS_PER_CHUNK + 1
    client = {"lawyer_id": lawyer.id, "full_name": "Rosa Castañeda", "created_at": NOW}
    await session.execute(insert(Client), [client] * row_count)

    response = await lawyer_api.get("/me/export")

    assert len(response.json()["clients"]) == row_count
