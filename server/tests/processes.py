"""Runs the API in a process of its own, by default from the production entry point."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import BinaryIO

from pydantic import SecretStr

from foja.settings import Settings

PRODUCTION_ENTRY_POINT = "foja.asgi:app"


@dataclass(frozen=True)
class ApiProcess:
    pid: int
    url: str


def build_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_unset=True).items()
    }


@contextmanager
def run_api_process(
    settings: Settings,
    *uvicorn_options: str,
    entry_point: str = PRODUCTION_ENTRY_POINT,
    python_path: str = sys.executable,
    output: BinaryIO | None = None,
) -> Iterator[ApiProcess]:
    """The process inherits a listening socket, so a request waits until it has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # uvicorn sets TCP_NODELAY only on sockets that it binds itself.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [
                python_path,
                "-m",
                "uvicorn",
                entry_point,
                f"--fd={listener.fileno()}",
                *uvicorn_options,
            ],
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
            stdout=output,
            stderr=output,
        )
    try:
        yield ApiProcess(process.pid, url)
    finally:
        process.kill()
        process.wait()
