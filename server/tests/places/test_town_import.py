import zipfile

import pytest
from sqlalchemy import text

from runeline.database import db
from runeline.places.geonames import read_admin1_names, read_towns
from tests.places.helpers import format_town, search_names, search_places, store_towns, write_dump

GRAZ = format_town("Graz", 47.07, 15.45, 220_000)
LINZ = format_town("Linz", 48.3, 14.3, 200_000)
ADMIN1_LINE = "AT.06\tStyria\tStyria\t2764581"
FILE_VARIANTS = {
    "crlf": lambda text: text.replace("\n", "\r\n"),
    "byte order mark": lambda text: "\ufeff" + text,
    "blank lines": lambda text: "\n" + text.replace("\n", "\n \t\n"),
    "no final line end": lambda text: text.rstrip("\n"),
}


def run_import(app, *arguments):
    return app.test_cli_runner().invoke(args=["places", "import", *map(str, arguments)])


@pytest.mark.parametrize("variant", FILE_VARIANTS)
def test_read_towns_gives_the_same_result_for_a_resaved_file(tmp_path, variant):
    path = write_dump(tmp_path, [GRAZ, LINZ])
    expected = list(read_towns(path))
    path.write_bytes(FILE_VARIANTS[variant](f"{GRAZ}\n{LINZ}\n").encode())
    assert list(read_towns(path)) == expected


@pytest.mark.parametrize("variant", FILE_VARIANTS)
def test_read_admin1_names_gives_the_same_result_for_a_resaved_file(tmp_path, variant):
    path = tmp_path / "admin1.txt"
    path.write_bytes(FILE_VARIANTS[variant](f"{ADMIN1_LINE}\n").encode())
    assert read_admin1_names(path) == {"AT.06": "Styria"}


def test_read_towns_skips_mountains_and_abandoned_places(tmp_path):
    others = [format_town("Schöckl", feature="T.MT"), format_town("Pripyat", feature="P.PPLQ")]
    assert [town.name for town in read_towns(write_dump(tmp_path, [*others, GRAZ]))] == ["Graz"]


def test_import_reads_state_names_from_the_admin1_file(app, client, tmp_path):
    admin1_path = tmp_path / "admin1.txt"
    admin1_path.write_text(ADMIN1_LINE)
    run_import(app, write_dump(tmp_path, [GRAZ]), "--admin1", admin1_path)
    assert search_places(client, "graz")[0]["region"] == "Styria, Austria"


def test_import_reads_a_zip_archive_with_a_readme(app, tmp_path):
    with zipfile.ZipFile(tmp_path / "AT.zip", "w") as archive:
        archive.writestr("readme.txt", "Not a dump")
        archive.writestr("AT.txt", f"{GRAZ}\n{LINZ}\n")
    assert run_import(app, tmp_path / "AT.zip").output == "Imported 2 towns.\n"


def test_import_replaces_the_previous_towns(app, app_context, client, tmp_path):
    store_towns(tmp_path, [GRAZ])
    run_import(app, write_dump(tmp_path, [LINZ]))
    assert search_names(client, "graz") + search_names(client, "linz") == ["Linz"]


def test_import_keeps_backslashes_and_quotes_as_text(app, client, tmp_path):
    run_import(app, write_dump(tmp_path, [format_town('"Back\\Nslash')]))
    assert search_names(client, "back") == ['"Back\\Nslash']


def test_first_import_restores_the_indexes_of_the_migration(app_context, tmp_path):
    query = text("SELECT indexdef FROM pg_indexes WHERE tablename = 'town_names' ORDER BY 1")
    expected = db.session.scalars(query).all()
    store_towns(tmp_path, [GRAZ])
    assert db.session.scalars(query).all() == expected


BAD_FILES = [
    ("cut.txt", f"{LINZ}\n{LINZ[:30]}".encode(), "cut.txt, line 2: expected 19 tab-separated"),
    ("north.txt", format_town("North", lat=91).encode(), "line 1: latitude must be a number"),
    ("nan.txt", format_town("Nowhere", lon="nan").encode(), "longitude must be a number"),
    ("many.txt", format_town("Many", population="many").encode(), "population must be"),
    ("latin.txt", format_town("Köln").encode("latin-1"), "not UTF-8"),
    ("tab.txt", format_town("Bad\tIschl").encode(), "columns, got 21"),
    ("empty.txt", b"", "no populated place"),
    ("cut.zip", b"PK\x03\x04", "zip archive is damaged"),
]


@pytest.mark.parametrize(("file_name", "content", "cause"), BAD_FILES)
def test_import_names_the_cause_of_a_failure(app, tmp_path, file_name, content, cause):
    (tmp_path / file_name).write_bytes(content)
    result = run_import(app, tmp_path / file_name)
    assert result.exit_code == 1
    assert cause in result.output


def test_failed_import_keeps_the_previous_towns(app, app_context, client, tmp_path):
    store_towns(tmp_path, [GRAZ])
    run_import(app, write_dump(tmp_path, [LINZ, "cut off"]))
    assert search_names(client, "graz") + search_names(client, "linz") == ["Graz"]
