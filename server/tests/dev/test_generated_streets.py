import numpy as np
import pytest

from runeline.matching.projection import project_coordinates
from runeline_dev.generated_streets import generate_streets


def test_streets_of_a_box_are_also_in_a_box_around_it():
    inner_streets = list(generate_streets(48.2, 16.37, 48.201, 16.371))
    outer_streets = {
        street.way_id: street for street in generate_streets(48.19, 16.36, 48.21, 16.38)
    }

    assert inner_streets == [outer_streets[street.way_id] for street in inner_streets]


def test_every_street_that_touches_a_box_is_generated_for_it():
    expected_ids = {
        street.way_id
        for street in generate_streets(48.18, 16.35, 48.23, 16.4)
        if any(48.2 <= lat <= 48.21 and 16.37 <= lon <= 16.38 for _, lon, lat in street.junctions)
    }

    assert expected_ids <= {street.way_id for street in generate_streets(48.2, 16.37, 48.21, 16.38)}


@pytest.mark.parametrize(("lat", "lon"), [(0, 0), (-45, -70), (55.55, 12), (78, 15), (10, 179.995)])
def test_blocks_are_about_100_m_long_everywhere(lat, lon):
    streets = generate_streets(lat - 0.005, lon - 0.005, lat + 0.005, lon + 0.005)
    coordinates = np.array([point[1:] for street in streets for point in street.junctions])

    lengths_m = np.abs(np.diff(project_coordinates(coordinates, lat, lon).reshape(-1, 2)))

    assert 70 < np.median(lengths_m) < 150


def test_desert_has_no_streets():
    assert list(generate_streets(19.95, 10.95, 20.05, 11.05)) == []
