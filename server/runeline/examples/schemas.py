"""An example route, as it is stored and served."""

from typing import Literal

from runeline.motifs.outlines import PresetMotifId
from runeline.schemas import ApiModel, Bearing, Coordinate, Mode, TargetKm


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
