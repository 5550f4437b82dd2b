"""Example routes as they are selected, stored and served."""

from typing import Literal

from pydantic import NonNegativeInt

from runeline.motifs.outlines import PresetMotifId
from runeline.schemas import ApiModel, Bearing, Coordinate, Latitude, Longitude, Mode, TargetKm


class ExampleRoute(ApiModel):
    id: str
    town: str
    name: str
    motif_id: PresetMotifId
    coordinates: list[Coordinate]
    distance_km: float
    target_km: TargetKm
    mode: Mode
    upright_bearing: Bearing
    checked_visually: Literal[True]


class ExampleCollection(ApiModel):
    """The content of routes.json."""

    attribution: str = "© OpenStreetMap contributors, https://www.openstreetmap.org/copyright"
    license: str = "https://opendatacommons.org/licenses/odbl/1-0/"
    routes: list[ExampleRoute]


class ExampleSelection(ApiModel):
    """An entry of selection.json: a search, and which of its suggestions is the example."""

    id: str
    town: str
    name: str
    motif_id: PresetMotifId
    lat: Latitude
    lon: Longitude
    target_km: TargetKm
    mode: Mode
    suggestion_index: NonNegativeInt
