"""Loads rows with PostgreSQL's COPY, which is many times faster than INSERT."""

import io

from runeline.database import db

BATCH_ROW_COUNT = 50_000
COPY_ESCAPES = str.maketrans({"\\": "\\\\", "\t": " ", "\n": " ", "\r": " ", "\0": ""})


def escape_copy_text(text: str) -> str:
    """Return text as a field of COPY's text format, on one line."""
    return text if text.isprintable() and "\\" not in text else text.translate(COPY_ESCAPES)


def copy_lines(table_name: str, column_names: str, lines: list[str]) -> None:
    """Sort and insert lines of tab-separated fields, within the transaction of the session."""
    # Rows in the order of their first column fill its index quickly and are read from few pages.
    lines.sort()
    statement = f"COPY {table_name} ({column_names}) FROM STDIN (ENCODING 'UTF8')"
    cursor = db.session.connection().connection.cursor()
    for start in range(0, len(lines), BATCH_ROW_COUNT):
        batch = "".join(lines[start : start + BATCH_ROW_COUNT])
        cursor.copy_expert(statement, io.BytesIO(batch.encode()))
