"""Seeds prepared regions: Gothenburg, and the extracts of DEV_EXTRACT_DIRECTORY.

Gothenburg is test data of the geojson-path-finder package, © OpenStreetMap contributors, ODbL.
"""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium

from runeline.path_data.region_import import derive_region_name, import_region
from runeline.path_data.regions import list_regions

PROJECT_DIRECTORY = Path(__file__).resolve().parents[3]
SAMPLE_GEOJSON_PATH = PROJECT_DIRECTORY / "node_modules/geojson-path-finder/test/large-network.json"
SAMPLE_REGION_NAME = "gothenburg"


def convert_geojson_to_extract(geojson_path: Path, extract_path: Path) -> None:
    """Write the lines of an Overpass Turbo export as ways, and its points as tagged nodes.

    GeoJSON has no node ids, so each distinct coordinate becomes one node.
    """
    collection = json.loads(geojson_path.read_bytes())
    node_ids: dict[tuple[float, ...], int] = {}
    node_tags = {}
    ways: list[osmium.osm.mutable.Way] = []
    for feature in collection["features"]:
        geometry, tags = feature["geometry"], feature["properties"]
        if geometry["type"] == "Point":
            node_tags[tuple(geometry["coordinates"])] = tags
        elif geometry["type"] in ("LineString", "Polygon"):
            # The export makes polygons of closed footways and tracks too.
            is_line = geometry["type"] == "LineString"
            points = map(tuple, geometry["coordinates"] if is_line else geometry["coordinates"][0])
            nodes = [node_ids.setdefault(point, len(node_ids) + 1) for point in points]
            ways.append(osmium.osm.mutable.Way(id=len(ways) + 1, nodes=nodes, tags=tags))

    header = osmium.io.Header()
    header.set("osmosis_replication_timestamp", collection["timestamp"])
    with osmium.SimpleWriter(extract_path, header=header) as writer:
        for (lon, lat), node_id in node_ids.items():
            tags = node_tags.get((lon, lat), {})
            writer.add_node(osmium.osm.mutable.Node(id=node_id, location=(lon, lat), tags=tags))
        for way in ways:
            writer.add_way(way)


def has_region(name: str) -> bool:
    return any(region.name == name for region in list_regions())


def seed_sample_region() -> None:
    """Import Gothenburg and commit, unless it exists."""
    if has_region(SAMPLE_REGION_NAME):
        return
    with TemporaryDirectory() as directory:
        extract_path = Path(directory, f"{SAMPLE_REGION_NAME}.osm.pbf")
        convert_geojson_to_extract(SAMPLE_GEOJSON_PATH, extract_path)
        import_region(extract_path)


def seed_extracts(extract_directory: Path) -> None:
    """Import and commit each *.osm.pbf directly in extract_directory that is no region yet."""
    for extract_path in sorted(extract_directory.glob("*.osm.pbf")):
        if not has_region(derive_region_name(extract_path)):
            import_region(extract_path)
