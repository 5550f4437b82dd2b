import numpy as np
import pytest

from runeline.matching.projection import project_coordinates
from runeline.path_data.grid import (
    COLUMN_COUNT,
    Box,
    compute_cell,
    compute_cells,
    compute_enclosing_box,
    convert_to_positions,
    list_cells_in_box,
    list_cells_within,
)

STARTS = [(47.07, 15.43), (0, 0), (-33.9, -70.6), (78.2, 15.6), (-16.8, 180), (65, -179.99)]


@pytest.mark.parametrize(("lat", "lon"), STARTS)
def test_cells_within_radius_hold_every_point_within_it(lat, lon):
    coordinates = np.random.default_rng(1).uniform(-1, 1, (200_000, 2)) * (1, 0.2) + (lon, lat)
    coordinates[:, 0] = (coordinates[:, 0] + 180) % 360 - 180
    nearby = coordinates[np.abs(project_coordinates(coordinates, lat, lon)) <= 16_000]

    expected_cells = set(compute_cells(convert_to_positions(nearby)).tolist())

    assert expected_cells <= set(list_cells_within(lat, lon, 16_000))


def test_cells_within_radius_leave_out_the_corners_of_its_box():
    cells = list_cells_within(47.07, 15.43, 16_000)

    assert len(cells) < 0.9 * len(list_cells_in_box(compute_enclosing_box(cells)))


@pytest.mark.parametrize("lat", [90, -90])
def test_cells_around_a_pole_are_whole_rows_without_repeats(lat):
    cells = list_cells_within(lat, 0, 1000)

    assert len(cells) == len(set(cells)) == COLUMN_COUNT
    assert compute_cell(lat, 123) in cells


def test_both_sides_of_the_antimeridian_are_one_cell():
    assert compute_cell(10, 180) == compute_cell(10, -180)


@pytest.mark.parametrize(
    ("points", "expected_box"),
    [
        ([(47.07, 15.43)], Box(47.06, 15.42, 47.08, 15.44)),
        ([(-0.01, -0.01), (0.01, 0.03)], Box(-0.02, -0.02, 0.02, 0.04)),
        ([(0.01, 179.99)], Box(0, 179.98, 0.02, 180)),
        ([(0.01, 179.99), (0.01, -179.99)], Box(0, 179.98, 0.02, -179.98)),
    ],
)
def test_enclosing_box_is_the_smallest_one(points, expected_box):
    assert compute_enclosing_box([compute_cell(*point) for point in points]) == expected_box


@pytest.mark.parametrize(("lat", "lon"), [*STARTS, (90, 0)])
def test_enclosing_box_holds_its_cells(lat, lon):
    cells = list_cells_within(lat, lon, 5000)

    assert set(cells) <= set(list_cells_in_box(compute_enclosing_box(cells)))
