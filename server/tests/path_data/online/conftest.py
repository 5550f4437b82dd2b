import pytest

from runeline_dev.overpass_stand_in import Step


@pytest.fixture
def overpass(overpass):
    """Empty replies are the default here, since they are the quickest."""
    overpass.default_step = Step("empty")
    return overpass


@pytest.fixture
def setting_overrides(overpass):
    return {"overpass_url": overpass.url, "overpass_pause_s": 0}
