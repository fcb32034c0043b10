"""Password hashing, off the event loop. Callers should hold no database connection."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Plain bcrypt ignores input after 72 bytes; bcrypt_sha256 digests the password first.
crypt_context = CryptContext(schemes=["bcrypt_sha256"])
# The bound keeps a burst of logins from taking every core.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password")


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(executor, crypt_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None matches nothing."""
    return await asyncio.get_running_loop().run_in_executor(
        executor, crypt_context.verify, password, password_hash
    )
