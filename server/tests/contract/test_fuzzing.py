"""Schemathesis sends valid and invalid input to every operation.

Set FUZZ_EXAMPLES and FUZZ_SEED for a longer or a different run.
"""

import asyncio
import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode, checks
from sqlalchemy import text

from foja.field_types import ISO_DATE_PREFIX
from foja.models import Base
from tests.auth.factories import build_bearer_header, create_access_token, create_auth_session
from tests.blocking import run_on_loop
from tests.clock import NOW
from tests.contract.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.http import DIRECTORY_API_KEY, MODERATION_API_KEY
from tests.network import serve_app

SCHEMA = schemathesis.openapi.from_dict(
    OPENAPI_DOCUMENT,
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
FUZZ_SEED = int(os.environ.get("FUZZ_SEED", "1"))
FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLES", "12")),
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)

VERSION_UPDATES = "".join(
    f"UPDATE {table.name} SET version = 1 WHERE version > 1;"
    for table in Base.metadata.sorted_tables
    if "version" in table.columns
)
RESET_VERSIONS = text(f"DO $$ BEGIN {VERSION_UPDATES} END $$")


@pytest.fixture(scope="module")
async def base_url(running_app):
    async with serve_app(running_app) as address:
        yield f"http://{address}"


@pytest.fixture
async def http_session(app, session, lawyer, operation):
    """Carries the credentials that `operation` needs."""
    access_token = create_access_token(app, await create_auth_session(session, lawyer))
    is_moderation = "ModerationKey" in operation.security_schemes
    with requests.Session() as http_session:
        http_session.trust_env = False
        http_session.headers.update(build_bearer_header(access_token))
        http_session.headers["X-API-Key"] = (
            MODERATION_API_KEY if is_moderation else DIRECTORY_API_KEY
        )
        yield http_session


def use_plausible_values(case, ids):
    """Replace random ids, versions and years, which would stop most requests early."""
    replacements = ids | {"version": 1}
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            for name, value in values.items():
                if ISO_DATE_PREFIX.match(str(value)):
                    values[name] = f"{NOW.year}{value[4:]}"
                elif value is not None:
                    values[name] = replacements.get(to_snake(name), value)
    return case


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_response_is_documented_and_not_server_error(
    base_url, http_session, session, own_ids, operation
):
    loop = asyncio.get_running_loop()
    endpoint = SCHEMA[operation.path][operation.method]
    valid_cases = endpoint.as_strategy().map(lambda case: use_plausible_values(case, own_ids))

    @seed(FUZZ_SEED)
    @FUZZ_SETTINGS
    @given(st.one_of(valid_cases, endpoint.as_strategy(GenerationMode.NEGATIVE)))
    def check_case(case):
        run_on_loop(loop, session.execute(RESET_VERSIONS))
        case.call_and_validate(base_url=base_url, session=http_session, checks=CHECKS)

    await asyncio.to_thread(check_case)
