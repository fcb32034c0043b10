import asyncio
import shutil
import sys
from contextlib import suppress
from functools import partial
from pathlib import Path
from tempfile import mkdtemp

from aiohttp import ClientSession, ClientTimeout

from faults.bookings import BookingLog, book_until_stopped, create_bookable_lawyer
from faults.checks import Check, is_all_mail_sent, run_checks
from faults.process import ServiceProcess
from faults.sockets import SocketObserver
from faults.stack import Stack
from foja.database import create_session_factory, create_unpooled_engine
from tests.waiting import TIMEOUT_SECONDS, wait_until

LAWYER_COUNT = 3
OUTAGE_SECONDS = 10
RECOVERY_SECONDS = 15
# The app's own timeout.
REQUEST_TIMEOUT = ClientTimeout(total=15)


async def inject_fault(process: ServiceProcess, log: BookingLog, expected_status: int) -> Check:
    print(f"Killing {process.name} for {OUTAGE_SECONDS} s", flush=True)
    process.kill()
    counts_before = log.outcome_counts.copy()
    await asyncio.sleep(OUTAGE_SECONDS)
    outage_counts = log.outcome_counts - counts_before

    await process.start()
    await asyncio.sleep(RECOVERY_SECONDS)
    return Check(
        f"without {process.name}, bookings get {expected_status}: {dict(outage_counts)}",
        outage_counts[expected_status] > LAWYER_COUNT,
    )


async def run_scenario(stack: Stack, http: ClientSession) -> list[Check]:
    lawyers = [await create_bookable_lawyer(http, stack) for _ in range(LAWYER_COUNT)]
    observers = [SocketObserver(url, lawyer) for url in stack.api_urls for lawyer in lawyers]
    log = BookingLog()
    stop = asyncio.Event()

    async with asyncio.TaskGroup() as tasks:
        observer_tasks = [tasks.create_task(item.observe_forever(http)) for item in observers]
        booking_tasks = [
            tasks.create_task(book_until_stopped(http, stack, lawyer, log, stop))
            for lawyer in lawyers
        ]
        await asyncio.sleep(RECOVERY_SECONDS)
        checks = [
            await inject_fault(stack.apis[0], log, expected_status=201),
            await inject_fault(stack.worker, log, expected_status=201),
            await inject_fault(stack.redis, log, expected_status=201),
            await inject_fault(stack.smtp, log, expected_status=201),
            await inject_fault(stack.postgres, log, expected_status=503),
        ]
        stop.set()
        await asyncio.wait_for(asyncio.gather(*booking_tasks), TIMEOUT_SECONDS)

        async with create_session_factory(create_unpooled_engine(stack.settings))() as session:
            # The mail check reports what is missing after a timeout.
            with suppress(TimeoutError):
                await wait_until(partial(is_all_mail_sent, session))
            await session.rollback()
            checks += await run_checks(session, stack, log, observers)
        for task in observer_tasks:
            task.cancel()
    return checks


async def run_faults(directory: Path) -> list[Check]:
    stack = Stack(directory)
    async with (
        stack.run_processes(),
        ClientSession(timeout=REQUEST_TIMEOUT, raise_for_status=True) as http,
    ):
        return await run_scenario(stack, http)


def main() -> None:
    directory = Path(mkdtemp(prefix="foja-faults-"))
    checks = asyncio.run(run_faults(directory))
    for check in checks:
        print("pass" if check.has_passed else "FAIL", check.description)
    if not all(check.has_passed for check in checks):
        sys.exit(f"The logs are in {directory}")
    shutil.rmtree(directory)


if __name__ == "__main__":
    main()
