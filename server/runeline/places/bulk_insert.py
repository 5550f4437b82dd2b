"""Loads rows with PostgreSQL's COPY, which is many times faster than INSERT."""

import io
from collections.abc import Iterable
from itertools import islice

from runeline.database import db

BATCH_ROW_COUNT = 50_000
COPY_ESCAPES = str.maketrans({"\\": "\\\\", "\t": " ", "\n": " ", "\r": " ", "\0": ""})


def escape_copy_text(text: str) -> str:
    """Return text as a field of COPY's text format, on one line."""
    return text if text.isprintable() and "\\" not in text else text.translate(COPY_ESCAPES)


def copy_lines(table_name: str, column_names: str, lines: Iterable[str]) -> None:
    """Insert lines of tab-separated fields, within the transaction of the session."""
    cursor = db.session.connection().connection.cursor()
    remaining_lines = iter(lines)
    while batch := "".join(islice(remaining_lines, BATCH_ROW_COUNT)):
        statement = f"COPY {table_name} ({column_names}) FROM STDIN (ENCODING 'UTF8')"
        cursor.copy_expert(statement, io.BytesIO(batch.encode()))
