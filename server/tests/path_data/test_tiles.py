import pytest

from runeline.path_data.tiles import decode_tile, encode_tile

# Stored tiles must open in every later release: never edit this literal, add another.
VERSION_1_TILE = bytes.fromhex(
    "01000000 01000000 02000000 01000000"  # Version and the three counts.
    "0700000001000000"  # Border node id 2**32 + 7.
    "01000000"  # Its index.
    "0a000000 14000000 ffffffff 28000000"  # Positions (10, 20) and (-1, 40).
    "00000000 01000000"  # The segment.
    "05"  # Its flags.
)


def test_version_1_tile_decodes():
    arrays = {name: array.tolist() for name, array in vars(decode_tile(VERSION_1_TILE)).items()}

    assert arrays == {
        "border_node_ids": [2**32 + 7],
        "border_indices": [1],
        "positions": [[10, 20], [-1, 40]],
        "segments": [[0, 1]],
        "flags": [5],
    }


def test_encoding_is_the_inverse_of_decoding():
    assert encode_tile(decode_tile(VERSION_1_TILE)) == VERSION_1_TILE


def test_unknown_format_version_is_refused():
    with pytest.raises(ValueError, match="tile format version must be 1, got 2"):
        decode_tile(b"\x02" + VERSION_1_TILE[1:])
