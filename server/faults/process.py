import asyncio
import signal
import subprocess
from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

import psutil

from tests.network import LOOPBACK_ADDRESS
from tests.waiting import wait_until


@dataclass
class ServiceProcess:
    """A child process that can be killed and started again with the same command."""

    name: str
    command: Sequence[str]
    directory: Path
    port: int | None = None
    environment: Mapping[str, str] | None = None
    user: str | None = None
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def is_running(self) -> bool:
        return self._process is not None and self._process.poll() is None

    async def start(self) -> None:
        """Start the process, and wait until it listens on `port`."""
        self._spawn()
        if self.port is not None:
            await wait_until(self._accepts_connection)

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants, so that none can clean up."""
        if self._process is None or not self.is_running:
            return
        parent = psutil.Process(self._process.pid)
        # Suspended, it cannot fork a child that the list below would miss.
        parent.suspend()
        for process in [*parent.children(recursive=True), parent]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()

    def stop(self) -> None:
        """Ask the process to shut down, and wait for it."""
        if self._process is not None:
            self._process.send_signal(signal.SIGINT)
            self._process.wait()

    def _spawn(self) -> None:
        with (self.directory / f"{self.name}.log").open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                user=self.user,
                stdout=log_file,
                stderr=log_file,
            )

    async def _accepts_connection(self) -> bool:
        if not self.is_running:
            raise RuntimeError(f"{self.name} exited; its log is in {self.directory}")
        try:
            _, writer = await asyncio.open_connection(LOOPBACK_ADDRESS, self.port)
        except ConnectionError:
            return False
        writer.close()
        return True
