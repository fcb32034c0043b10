from sqlalchemy import select

from foja.auth.tokens import hash_token
from foja.models import ApprovalStatus, AuthSession, DeviceToken
from tests.auth.factories import create_lawyer_client
from tests.factories import create_lawyer


async def put_device(lawyer_api, token="installation-1"):
    return await lawyer_api.put("/devices", json={"token": token, "platform": "android"})


async def list_devices(session):
    statement = select(AuthSession.lawyer_id, DeviceToken.token_hash).join(DeviceToken)
    return (await session.execute(statement)).all()


async def test_register_device_replaces_previous_token_of_session(lawyer_api, lawyer, session):
    await put_device(lawyer_api)

    await put_device(lawyer_api, "installation-2")

    assert await list_devices(session) == [(lawyer.id, hash_token("installation-2"))]


async def test_register_device_takes_token_from_previous_account(
    lawyer_api, other_lawyer_api, other_lawyer, session
):
    await put_device(lawyer_api)

    await put_device(other_lawyer_api)

    assert await list_devices(session) == [(other_lawyer.id, hash_token("installation-1"))]


async def test_logout_removes_device_token(lawyer_api, session):
    await put_device(lawyer_api)

    await lawyer_api.post("/auth/logout")

    assert await session.scalar(select(DeviceToken)) is None


async def test_register_device_needs_no_approval(app, session):
    lawyer = await create_lawyer(session, approval_status=ApprovalStatus.PENDING)

    response = await put_device(await create_lawyer_client(app, session, lawyer))

    assert response.status_code == 204
