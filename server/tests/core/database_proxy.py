"""A TCP proxy to the test database that simulates outages without stopping PostgreSQL."""

import asyncio
from contextlib import suppress
from urllib.parse import urlsplit

DEFAULT_POSTGRES_PORT = 5432
CHUNK_BYTES = 65_536


class DatabaseProxy:
    def __init__(self, database_url: str) -> None:
        self._target = urlsplit(database_url)
        self._port = 0
        self._writers: list[asyncio.StreamWriter] = []
        self._is_dropping_traffic = False

    @property
    def database_url(self) -> str:
        credentials, separator, _ = self._target.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{self._port}"
        return self._target._replace(netloc=netloc).geturl()

    async def start(self) -> None:
        self._is_dropping_traffic = False
        self._server = await asyncio.start_server(self._handle_client, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop(self) -> None:
        """Close every connection and refuse new ones, like a server that was killed."""
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    def drop_traffic(self) -> None:
        """Keep connections open and answer nothing, like a network partition."""
        self._is_dropping_traffic = True

    async def _handle_client(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        database_reader, database_writer = await asyncio.open_connection(
            self._target.hostname, self._target.port or DEFAULT_POSTGRES_PORT
        )
        self._writers += [client_writer, database_writer]
        await asyncio.gather(
            self._forward_stream(client_reader, database_writer),
            self._forward_stream(database_reader, client_writer),
        )

    async def _forward_stream(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                if not self._is_dropping_traffic:
                    writer.write(chunk)
        writer.close()
