import asyncio

from foja.database import create_pooled_engine


async def test_waiting_caller_gets_connection_before_newer_caller(settings):
    engine = create_pooled_engine(settings.model_copy(update={"database_pool_size": 1}))
    served_callers = []

    async def use_connection(caller):
        async with engine.connect():
            served_callers.append(caller)

    connection = await engine.connect()
    waiting_task = asyncio.create_task(use_connection("waiting"))
    await asyncio.sleep(0)

    await connection.close()
    await use_connection("newer")
    await waiting_task
    await engine.dispose()

    assert served_callers == ["waiting", "newer"]
