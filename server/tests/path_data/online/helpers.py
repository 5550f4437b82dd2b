import pytest
from sqlalchemy import update

from runeline.database import db
from runeline.path_data.download import download_area
from runeline.path_data.errors import DownloadError
from runeline.path_data.models import OnlineTile
from runeline.path_data.networks import load_network
from tests.path_data.extracts import LAT, LON

RADIUS_M = 500


class CancelledError(Exception):
    pass


def download_tiles(lat=LAT, lon=LON, radius_m=RADIUS_M, is_cancelled=lambda: False):
    def check_cancelled():
        if is_cancelled():
            raise CancelledError

    download_area(lat, lon, radius_m, check_cancelled)


def get_failure_reason(**arguments):
    """Run a download that must fail."""
    with pytest.raises(DownloadError) as error:
        download_tiles(**arguments)
    return error.value.reason


def load_online_network(lat=LAT, lon=LON, radius_m=RADIUS_M):
    return load_network("online", lat, lon, radius_m, "roads_trails")


def increase_tile_age(age):
    db.session.execute(update(OnlineTile).values(downloaded_at=OnlineTile.downloaded_at - age))
    db.session.commit()
