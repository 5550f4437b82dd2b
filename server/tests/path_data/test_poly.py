import pytest
import shapely

from runeline.path_data.errors import RegionImportError
from runeline.path_data.poly import read_poly

POLY_TEXT = """Österreich
1
   1.0E+01   4.0E+01
   2.0E+01   4.0E+01
   2.0E+01   5.0E+01
   1.0E+01   5.0E+01
END
!hole
   14 44
   16 44
   16 46
   14 46
END
island
   -3 -3
   -2 -3
   -2 -2
   -3 -2
   -3 -3
END
END
"""
EXPECTED_BOUNDARY = shapely.box(10, 40, 20, 50) - shapely.box(14, 44, 16, 46) | shapely.box(
    -3, -3, -2, -2
)


def read_poly_bytes(tmp_path, content):
    path = tmp_path / "region.poly"
    path.write_bytes(content)
    return read_poly(path)


def test_boundary_is_the_rings_without_the_holes(tmp_path):
    assert read_poly_bytes(tmp_path, POLY_TEXT.encode()).equals(EXPECTED_BOUNDARY)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(POLY_TEXT.replace("\n", "\r\n").encode(), id="crlf"),
        pytest.param(POLY_TEXT.encode("utf-8-sig"), id="byte order mark"),
        pytest.param(
            ("\n" + POLY_TEXT.replace("\n", "\n \n")).encode("utf-8-sig"), id="blank lines"
        ),
        pytest.param(POLY_TEXT.replace("   ", "\t").encode(), id="tabs"),
        pytest.param(POLY_TEXT.rstrip().encode(), id="no final newline"),
        pytest.param(POLY_TEXT.lower().encode(), id="lower case"),
        pytest.param(POLY_TEXT.encode("cp1252"), id="Windows-1252 title"),
    ],
)
def test_boundary_does_not_depend_on_how_the_file_was_saved(tmp_path, content):
    assert read_poly_bytes(tmp_path, content).equals(EXPECTED_BOUNDARY)


def test_self_intersecting_ring_covers_both_lobes(tmp_path):
    boundary = read_poly_bytes(tmp_path, b"title\n1\n0 0\n2 2\n2 0\n0 2\nEND\nEND\n")

    assert shapely.intersects_xy(boundary, [(0.2, 1), (1.8, 1)]).all()


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "the final END line is missing"),
        ("title\nEND\n", "encloses no area"),
        ("title\n1\n0 0\n1 1\n2 2\nEND\nEND\n", "encloses no area"),
        ("title\n1\n0 0\n1 0\n1 1\n", "a ring has no END line"),
        ("title\n1\n0 0\n1 0\n1 1\nEND\n", "the final END line is missing"),
        ("title\n1\n0 0\n1 0\nEND\nEND\n", "ends on line 5 has fewer than 3 points"),
        ("title\n1\n\n15,4 47,1\n", "line 4 must be 'lon lat' or END, got '15,4 47,1'"),
        ("title\n1\n47 115\n", "line 3 has lon 47.0 and lat 115.0"),
        ("title\n1\nnan 0\n", "line 3 has lon nan"),
        ("1\n0 0\n1 0\n1 1\n0 1\nEND\nEND\n", "line 2 must be the name of a ring"),
        ("title\n1\n0 0\n1 0\n1 1\nEND\nEND\nsecond\n", "line 8 follows the final END"),
    ],
)
def test_invalid_file_is_refused_with_the_cause(tmp_path, text, expected_message):
    with pytest.raises(RegionImportError, match=expected_message):
        read_poly_bytes(tmp_path, text.encode())
