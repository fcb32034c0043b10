from tests.auth.factories import EMAIL


def build_registration(**overrides: object) -> dict[str, object]:
    values = {
        "email": EMAIL,
        "fullName": "Irene Solís Vega",
        "licenceNumber": "12345678",
        "city": "Ciudad de México",
    }
    return values | overrides
