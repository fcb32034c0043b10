import pytest

from tests.http import get_error, get_field_errors


async def patch_profile(lawyer_api, **fields):
    return await lawyer_api.patch("/me", json={"version": 1} | fields)


async def test_update_profile_saves_every_editable_field(lawyer_api):
    fields = {
        "fullName": "Inés D'Ávila & Hijos <Norte>, S.C.",
        "bio": "Primera línea.\nSegunda línea.",
        "practiceAreas": ["labor", "amparo"],
        "city": "Tijuana",
        "languages": ["es", "nah"],
        "timezone": "America/Tijuana",
        "locale": "en",
        "officeAddress": "Av. Revolución 12, Centro",
        "videoUrl": "https://meet.example.com/irene",
    }

    await patch_profile(lawyer_api, **fields)

    profile = (await lawyer_api.get("/me")).json()
    assert {name: profile[name] for name in fields} == fields


async def test_update_profile_keeps_omitted_fields(lawyer_api):
    profile = (await lawyer_api.get("/me")).json()

    response = await patch_profile(lawyer_api, city="Puebla")

    assert response.json() == profile | {"city": "Puebla", "version": 2}


@pytest.mark.parametrize(
    ("field", "typed_value", "expected"),
    [
        ("fullName", "  Irene \n Soli\u0301s ", "Irene Solís"),
        ("practiceAreas", ["tax", "civil", "tax"], ["tax", "civil"]),
        ("videoUrl", " meet.example.com/irene", "https://meet.example.com/irene"),
        ("officeAddress", "  ", None),
    ],
)
async def test_update_profile_normalizes_input(lawyer_api, field, typed_value, expected):
    response = await patch_profile(lawyer_api, **{field: typed_value})

    assert response.json()[field] == expected


async def test_update_profile_clears_optional_field_with_null(lawyer_api):
    await patch_profile(lawyer_api, videoUrl="https://meet.example.com/irene")

    response = await patch_profile(lawyer_api, version=2, videoUrl=None)

    assert response.json()["videoUrl"] is None


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"fullName": " I "}, {"fullName": "too_short"}),
        ({"fullName": None}, {"fullName": "invalid"}),
        ({"bio": "a" * 1001}, {"bio": "too_long"}),
        ({"practiceAreas": ["civil", "space"]}, {"practiceAreas.1": "invalid"}),
        ({"timezone": "Europe/Madrid"}, {"timezone": "invalid"}),
        ({"videoUrl": "http://meet.example.com"}, {"videoUrl": "invalid_url"}),
        ({"videoUrl": "javascript:alert(1)"}, {"videoUrl": "invalid_url"}),
        ({"licenceNumber": "1"}, {"licenceNumber": "unknown_field"}),
        ({"approvalStatus": "approved"}, {"approvalStatus": "unknown_field"}),
    ],
)
async def test_update_profile_reports_invalid_field(lawyer_api, fields, expected_errors):
    assert get_field_errors(await patch_profile(lawyer_api, **fields)) == expected_errors


async def test_update_profile_returns_409_when_version_is_outdated(lawyer_api):
    await patch_profile(lawyer_api, city="Puebla")

    response = await patch_profile(lawyer_api, city="Toluca")

    assert get_error(response) == (409, "version_conflict")
