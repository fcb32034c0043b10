from foja.clients.schemas import DirectoryClientDetails
from foja.clients.service import upsert_directory_client
from tests.clock import NOW


async def upsert_client(session, lawyer, **overrides):
    values = {
        "directory_client_id": "client-1",
        "full_name": "Rosa Castañeda",
        "email": "familia@example.com",
    }
    details = DirectoryClientDetails(**values | overrides)
    return await upsert_directory_client(session, lawyer_id=lawyer.id, details=details, now=NOW)


async def test_upsert_updates_supplied_details(session, lawyer):
    first = await upsert_client(session, lawyer)

    second = await upsert_client(session, lawyer, phone="55 5550 0142")

    assert (second.id, second.phone, second.version) == (first.id, "+525555500142", 2)


async def test_upsert_keeps_omitted_details(session, lawyer):
    await upsert_client(session, lawyer)

    client = await upsert_client(session, lawyer, email=None)

    assert (client.email, client.version) == ("familia@example.com", 1)


async def test_upsert_does_not_merge_clients_by_email(session, lawyer):
    first = await upsert_client(session, lawyer)

    second = await upsert_client(session, lawyer, directory_client_id="client-2")

    assert second.id != first.id


async def test_upsert_creates_one_record_per_lawyer(session, lawyer, other_lawyer):
    first = await upsert_client(session, lawyer)

    second = await upsert_client(session, other_lawyer)

    assert second.id != first.id
