import socket
import time
from contextlib import suppress
from threading import Thread

import pytest

from runeline.path_data.online_tiles import is_area_cached
from runeline_dev.overpass_stand_in import Step
from tests.path_data.extracts import LAT, LON
from tests.path_data.online.helpers import RADIUS_M, download_tiles, get_failure_reason

pytestmark = pytest.mark.usefixtures("app_context")


def test_user_agent_names_the_application_and_the_contact(overpass, settings):
    settings.overpass_contact = "maps@example.com"

    download_tiles()

    user_agent = overpass.requests[0].headers["User-Agent"]
    assert user_agent.startswith("Runeline/")
    assert "maps@example.com" in user_agent


def test_request_asks_for_gzip(overpass):
    download_tiles()

    assert overpass.requests[0].headers["Accept-Encoding"] == "gzip"


def test_request_covers_only_the_cells_within_5_km(overpass):
    download_tiles(radius_m=5000)

    assert overpass.requests[0].box == (47.02, 15.36, 47.12, 15.5)


def test_radius_over_5_km_is_refused():
    with pytest.raises(ValueError, match=r"radius_m must be in \(0, 5000\], got 5001"):
        download_tiles(radius_m=5001)


@pytest.mark.parametrize(
    ("behaviour", "expected_reason"),
    [
        ("bad_request", "unavailable"),
        ("not_acceptable", "unavailable"),
        ("closed_connection", "unavailable"),
        ("remark", "invalid_reply"),
        ("html", "invalid_reply"),
        ("truncated_json", "invalid_reply"),
    ],
)
def test_bad_reply_fails_without_retry_and_is_not_cached(overpass, behaviour, expected_reason):
    overpass.steps.append(Step(behaviour))

    assert get_failure_reason() == expected_reason
    assert not is_area_cached(LAT, LON, RADIUS_M)


def test_download_succeeds_again_after_a_failure(overpass):
    overpass.steps.append(Step("html"))
    get_failure_reason()

    download_tiles()

    assert is_area_cached(LAT, LON, RADIUS_M)


def test_size_limit_applies_to_the_decompressed_reply(overpass, settings):
    # The reply has about 2 MB, and under 0.4 MB with gzip.
    settings.overpass_max_reply_mb = 1
    overpass.steps.append(Step("streets"))

    assert get_failure_reason() == "reply_too_large"


def test_silent_server_times_out(overpass, settings):
    settings.overpass_timeout_s = 0.1
    overpass.steps.append(Step("empty", delay_s=60))

    assert get_failure_reason() == "unavailable"


def test_endless_slow_reply_times_out(settings):
    def send_bytes_until_disconnected(listener):
        with listener.accept()[0] as connection, suppress(ConnectionError):
            connection.sendall(b"HTTP/1.0 200 OK\r\n\r\n")
            while True:
                connection.sendall(b" ")
                time.sleep(0.01)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        Thread(target=send_bytes_until_disconnected, args=[listener], daemon=True).start()
        settings.overpass_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        settings.overpass_timeout_s = 0.2

        assert get_failure_reason() == "unavailable"


def test_refused_connection_fails(overpass):
    overpass.shutdown()
    overpass.server_close()

    assert get_failure_reason() == "unavailable"


def test_failure_is_logged_without_coordinates(overpass, caplog):
    overpass.steps.append(Step("remark"))

    get_failure_reason()

    assert caplog.messages == [
        "Download failed (invalid_reply): The reply has a remark, so it may be incomplete"
    ]
