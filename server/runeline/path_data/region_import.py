"""Imports an OpenStreetMap extract as a prepared region."""

from contextlib import closing
from pathlib import Path

import shapely
from sqlalchemy import func, insert, select, text
from tqdm import tqdm

from runeline.database import db
from runeline.path_data.errors import RegionImportError
from runeline.path_data.extract_parser import ExtractParser
from runeline.path_data.extract_reader import get_extract_suffix, read_data_date, read_opl_blocks
from runeline.path_data.grid import UNITS_PER_DEGREE
from runeline.path_data.models import Region, RegionTile
from runeline.path_data.poly import read_poly
from runeline.path_data.regions import delete_region
from runeline.path_data.segment_spool import SegmentSpool
from runeline.path_data.tile_store import build_tile_row
from runeline.path_data.tiles import build_tile

MAX_NAME_LENGTH = 100


def derive_region_name(extract_path: Path) -> str:
    """Return the file name without its format suffix: "austria" for austria.osm.pbf."""
    return extract_path.name[: -len(get_extract_suffix(extract_path))]


def validate_region_name(name: str) -> None:
    if not (0 < len(name) <= MAX_NAME_LENGTH and name.isprintable()):
        raise RegionImportError(
            f"name must have 1 to {MAX_NAME_LENGTH} printable characters, got {name[:120]!r}"
        )


def store_tiles(region: Region, spool: SegmentSpool) -> None:
    with tqdm(
        desc="Storing", total=spool.segment_count, unit=" segments", unit_scale=True, disable=None
    ) as progress:
        for segments_by_cell in spool.read_partitions():
            rows = []
            for cell, segments in segments_by_cell.items():
                tile = build_tile(cell, segments)
                rows.append({"region_id": region.id, **build_tile_row(cell, tile)})
                region.segment_count += len(tile.segments)
                progress.update(len(segments))
            region.tile_count += len(rows)
            db.session.execute(insert(RegionTile), rows)


def import_region(
    extract_path: Path, name: str | None = None, poly_path: Path | None = None
) -> Region:
    """Store an extract as the region called name, replacing any of that name, and commit.

    The replacement is one transaction, which begins after the whole extract has been read.
    """
    name = derive_region_name(extract_path) if name is None else name.strip()
    validate_region_name(name)
    boundary = read_poly(poly_path) if poly_path else None
    data_date = read_data_date(extract_path)
    parser = ExtractParser()
    is_boundary_used = boundary is None

    with SegmentSpool() as spool, closing(read_opl_blocks(extract_path)) as blocks:
        for block in blocks:
            segments = parser.parse_block(block)
            spool.add_segments(segments)
            if boundary is not None and not is_boundary_used:
                coordinates = segments["positions"][:, 0] / UNITS_PER_DEGREE
                is_boundary_used = bool(shapely.intersects_xy(boundary, coordinates).any())
        if spool.segment_count == 0:
            raise RegionImportError(f"{extract_path.name} has no way that runners may use")
        if not is_boundary_used:
            raise RegionImportError(f"The .poly boundary contains no way of {extract_path.name}")

        # Two imports of one name take turns, and the later one replaces the earlier one.
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"region {name}"))))
        delete_region(name)
        coverage = None if boundary is None else boundary.wkb
        region = Region(name=name, coverage=coverage, data_date=data_date)
        db.session.add(region)
        db.session.flush()
        store_tiles(region, spool)
    parser.places.store(region.id)
    db.session.commit()
    # With the statistics of the smaller table, searches could scan all of it until autovacuum runs.
    db.session.execute(text(f"ANALYZE {RegionTile.__tablename__} (cell, region_id)"))
    db.session.commit()
    return region
