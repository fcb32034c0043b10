"""CSV as Excel reads it under Mexican regional settings: commas and a decimal point."""

import csv
from collections.abc import Iterable, Sequence
from decimal import Decimal
from io import StringIO


def encode_rows(rows: Iterable[Sequence[str]]) -> bytes:
    buffer = StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(rows)
    return buffer.getvalue().encode()


def format_text_cell(text: str | None) -> str:
    """Prefix an apostrophe unless `text` starts with a letter.

    A spreadsheet would otherwise run `=1+1`, read `3/2026` as a date and round a long reference.
    """
    if not text:
        return ""
    return text if text[0].isalpha() else f"'{text}"


def format_amount_cell(centavos: int) -> str:
    return f"{Decimal(centavos) / 100:.2f}"
