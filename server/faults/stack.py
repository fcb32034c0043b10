"""A private deployment on loopback ports. It uses neither DATABASE_URL nor REDIS_URL."""

import os
import secrets
import shutil
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from faults.process import ServiceProcess
from foja.database import DatabaseConnectionError, open_connection
from foja.settings import Settings
from tests.databases import upgrade_database
from tests.network import LOOPBACK_ADDRESS, find_free_port
from tests.processes import build_environment
from tests.waiting import wait_until

API_PROCESS_COUNT = 2


class Stack:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self.mail_directory = directory / "mail"
        self.postgres = create_postgres(directory)
        self.redis = create_redis(directory)
        self.smtp = create_smtp(directory, self.mail_directory)
        self.settings = Settings(
            database_url=f"postgresql://foja@{LOOPBACK_ADDRESS}:{self.postgres.port}/postgres",
            redis_url=f"redis://{LOOPBACK_ADDRESS}:{self.redis.port}/0",
            jwt_secret=secrets.token_hex(),
            directory_api_key=secrets.token_hex(),
            moderation_api_key=secrets.token_hex(),
            public_base_url="https://api.example.com",
            directory_base_url="https://directory.example.com",
            smtp_host=LOOPBACK_ADDRESS,
            smtp_port=self.smtp.port,
            mail_from="foja@example.com",
            outbox_interval_seconds=1,
            notification_mail_delay_seconds=2,
        )
        self.apis = [self._create_api(index) for index in range(API_PROCESS_COUNT)]
        self.api_urls = [f"http://{LOOPBACK_ADDRESS}:{api.port}" for api in self.apis]
        self.worker = self._create_foja_process(
            "worker", ["celery", "--app=foja.worker", "worker", "--concurrency=2"]
        )
        self.beat = self._create_foja_process("beat", ["celery", "--app=foja.worker", "beat"])
        self.processes = [self.postgres, self.redis, self.smtp, self.worker, self.beat, *self.apis]

    @asynccontextmanager
    async def run_processes(self) -> AsyncIterator[None]:
        try:
            await self.postgres.start()
            await wait_until(self._is_database_ready)
            await upgrade_database(self.settings)
            for process in self.processes:
                if not process.is_running:
                    await process.start()
            yield
        finally:
            # A killed PostgreSQL would leave its System V memory segment behind.
            self.postgres.stop()
            for process in self.processes:
                process.kill()

    async def _is_database_ready(self) -> bool:
        try:
            connection = await open_connection(self.settings)
        except DatabaseConnectionError:
            return False
        await connection.close()
        return True

    def _create_api(self, index: int) -> ServiceProcess:
        port = find_free_port()
        arguments = ["uvicorn", "foja.asgi:app", f"--host={LOOPBACK_ADDRESS}", f"--port={port}"]
        return self._create_foja_process(f"api-{index + 1}", arguments, port)

    def _create_foja_process(
        self, name: str, arguments: list[str], port: int | None = None
    ) -> ServiceProcess:
        command = [sys.executable, "-m", *arguments]
        return ServiceProcess(
            name, command, self._directory, port, build_environment(self.settings)
        )


def create_postgres(directory: Path) -> ServiceProcess:
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    if user:
        shutil.chown(directory, user)
    subprocess.run(
        [
            f"{binary_directory}/initdb",
            "data",
            "--username=foja",
            "--auth=trust",
            "--encoding=UTF8",
        ],
        cwd=directory,
        user=user,
        stdout=subprocess.DEVNULL,
        check=True,
    )
    port = find_free_port()
    command = [
        f"{binary_directory}/postgres",
        "-Ddata",
        f"--port={port}",
        f"--listen_addresses={LOOPBACK_ADDRESS}",
        "--unix_socket_directories=",
        # Files in the data directory, which a kill does not leave behind in /dev/shm.
        "--dynamic_shared_memory_type=mmap",
    ]
    return ServiceProcess("postgres", command, directory, port, user=user)


def create_redis(directory: Path) -> ServiceProcess:
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
    return ServiceProcess("redis", command, directory, port)


def create_smtp(directory: Path, mail_directory: Path) -> ServiceProcess:
    port = find_free_port()
    command = [
        sys.executable,
        "-m",
        "aiosmtpd",
        "--nosetuid",
        f"--listen={LOOPBACK_ADDRESS}:{port}",
        "--class=aiosmtpd.handlers.Mailbox",
        str(mail_directory),
    ]
    return ServiceProcess("smtp", command, directory, port)
