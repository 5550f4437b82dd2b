import pytest

from runeline_dev.overpass_stand_in import Step, run_overpass_stand_in


@pytest.fixture
def overpass():
    """A running stand-in. Empty replies are its default, since they are the quickest."""
    with run_overpass_stand_in() as stand_in:
        stand_in.default_step = Step("empty")
        yield stand_in


@pytest.fixture
def setting_overrides(overpass):
    return {"overpass_url": overpass.url, "overpass_pause_s": 0}
