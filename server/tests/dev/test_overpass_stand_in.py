import pytest
import requests

from runeline.path_data.grid import Box
from runeline.path_data.overpass_client import build_query
from runeline_dev.overpass_stand_in import run_overpass_stand_in

BOX = Box(48.2, 16.36, 48.2, 16.36)


@pytest.fixture
def stand_in():
    with run_overpass_stand_in() as server:
        yield server


def send_query(stand_in, box=BOX, user_agent="Runeline"):
    data, headers = {"data": build_query(box)}, {"User-Agent": user_agent}
    return requests.post(stand_in.url, data, headers=headers, timeout=30)


def test_stock_user_agent_gets_406(stand_in):
    assert send_query(stand_in, user_agent="python-requests/2.0").status_code == 406


def test_longitude_beyond_180_gets_400(stand_in):
    assert send_query(stand_in, Box(0, 179.98, 0.02, 180.02)).status_code == 400


def test_steps_from_another_process_apply_once_and_in_order(stand_in):
    steps = [{"behaviour": "too_many_requests"}, {"behaviour": "gateway_timeout"}]
    requests.put(stand_in.url.replace("api/interpreter", "steps"), json=steps, timeout=30)

    assert [send_query(stand_in).status_code for _ in range(3)] == [429, 504, 200]
