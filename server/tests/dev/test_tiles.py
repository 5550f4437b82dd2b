import mapbox_vector_tile
import numpy as np
import pytest
import shapely

from runeline.database import db
from runeline.path_data.download import download_area
from runeline.path_data.region_import import import_region
from runeline_dev.tiles import renderer
from runeline_dev.tiles.geometry import TILE_EXTENT, project_to_world
from runeline_dev.tiles.schema import classify_line
from runeline_dev.tiles.views import create_tile_blueprint
from tests.path_data.extracts import LAT, LON, A, B, C, Extract
from tests.places.helpers import format_town, store_towns

SQUARE = [A, B, (B[0], LAT + 0.001), (LON, LAT + 0.001), A]
MADRID = {"lat": 40.4, "lon": -3.7}


@pytest.fixture
def setting_overrides(overpass):
    return {"overpass_url": overpass.url}


@pytest.fixture
def create_client(app, app_context, tmp_path):
    def create(has_generated_streets=True):
        app.register_blueprint(create_tile_blueprint(tmp_path, has_generated_streets))
        return app.test_client()

    return create


@pytest.fixture
def region(app_context, tmp_path):
    extract = Extract().add_way(A, B, highway="residential", name="Herrengasse")
    extract.add_way(B, C, highway="residential", name="Herrengasse")
    extract.add_way(*SQUARE, natural="water")
    import_region(extract.write(tmp_path / "graz.osm.pbf"))


def locate_point(zoom, lat, lon):
    """Return the position in tiles: its integer parts name a tile."""
    return project_to_world(np.array([[lon, lat]]))[0] * 2**zoom


def read_layers(client, zoom, lat=LAT, lon=LON):
    x, y = locate_point(zoom, lat, lon).astype(int)
    data = client.get(f"/dev/tiles/{zoom}/{x}/{y}.pbf").data
    layers = mapbox_vector_tile.decode(data, default_options={"y_coord_down": True})
    return {name: layer["features"] for name, layer in layers.items()}


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "living_street"}, ("street", "none")),
        ({"highway": "primary_link", "bridge": "yes"}, ("primary_link", "bridge")),
        ({"highway": "steps", "tunnel": "no"}, ("path", "none")),
        ({"railway": "rail", "tunnel": "yes"}, ("major_rail", "tunnel")),
    ],
)
def test_classify_line_gives_the_class_and_structure_of_streets_v8(tags, expected):
    properties = classify_line(tags).get_properties()
    assert (properties["class"], properties["structure"]) == expected


def test_tile_of_a_region_has_its_streets_and_no_generated_ones(create_client, region):
    roads = read_layers(create_client(), 13)["road"]
    assert [road["properties"]["name"] for road in roads] == ["Herrengasse"]


def test_tile_is_encoded_without_holding_a_database_connection(create_client, region, monkeypatch):
    connection_counts = []

    def record_connection_count(_features, _zoom):
        connection_counts.append(db.engine.pool.checkedout())
        return b""

    monkeypatch.setattr(renderer, "encode_tile", record_connection_count)

    read_layers(create_client(), 13)

    assert connection_counts == [0]


def test_tile_joins_the_ways_of_a_street_at_their_true_position(create_client, region):
    (road,) = read_layers(create_client(), 13)["road"]
    ends = np.array(road["geometry"]["coordinates"])[[0, -1]]
    expected = [locate_point(13, lat, lon) % 1 * TILE_EXTENT for lon, lat in (A, C)]
    assert ends == pytest.approx(np.array(expected), abs=1)


def test_tile_polygons_have_the_winding_order_of_the_specification(create_client, region):
    (water,) = read_layers(create_client(), 13)["water"]
    assert shapely.linearrings(water["geometry"]["coordinates"][0]).is_ccw


def test_tile_outside_every_region_has_generated_streets(create_client):
    roads = read_layers(create_client(), 15, **MADRID)["road"]
    assert any(road["properties"].get("name", "").startswith("Demo") for road in roads)


def test_tile_outside_every_region_is_empty_in_online_mode(create_client):
    assert read_layers(create_client(has_generated_streets=False), 15, **MADRID) == {}


def test_tile_shows_downloaded_streets_in_online_mode(create_client):
    client = create_client(has_generated_streets=False)
    read_layers(client, 15, **MADRID)
    download_area(**MADRID, radius_m=100, check_cancelled=lambda: None)
    assert "road" in read_layers(client, 15, **MADRID)


def test_tile_shows_the_stored_ways_of_a_region_without_its_file(create_client, region, tmp_path):
    (tmp_path / "graz.osm.pbf").unlink()
    roads = read_layers(create_client(), 13)["road"]
    assert [road["properties"]["class"] for road in roads] == ["street"]


def test_tile_at_low_zoom_labels_only_large_towns(create_client, tmp_path):
    store_towns(tmp_path, [format_town("Graz", LAT, LON, 220_000), format_town("Thal", LAT, LON)])
    labels = read_layers(create_client(), 6)["place_label"]
    assert [label["properties"]["name"] for label in labels] == ["Graz"]


@pytest.mark.parametrize("path", ["2/4/0", "2/0/4", "17/0/0"])
def test_tile_outside_the_grid_is_not_found(create_client, path):
    assert create_client().get(f"/dev/tiles/{path}.pbf").status_code == 404


@pytest.mark.parametrize(("point", "expected"), [(MADRID, True), ({"lat": LAT, "lon": LON}, False)])
def test_demo_streets_are_reported_outside_the_regions(create_client, region, point, expected):
    response = create_client().get("/dev/demo-streets", query_string=point)
    assert response.json == {"isDemo": expected}
