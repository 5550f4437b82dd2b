"""Loads the preset outlines and validates custom drawings."""

import json
from pathlib import Path
from typing import Annotated, Literal

import numpy as np
from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from runeline.arrays import PointArray
from runeline.schemas import ApiModel

POINT_COUNT = 64
MIN_DRAWING_EXTENT = 0.05

PresetMotifId = Literal["heart", "leaf", "tree", "star", "lightning", "arrow", "fish", "bone"]
MotifId = Literal[PresetMotifId, "custom"]
UnitValue = Annotated[float, Field(ge=0, le=1)]
UnitPoints = list[tuple[UnitValue, UnitValue]]


def check_drawing_extent(points: UnitPoints) -> UnitPoints:
    extent = np.ptp(points, axis=0).max()
    if extent < MIN_DRAWING_EXTENT:
        raise ValueError(
            f"the drawing is a dot: its extent must be at least {MIN_DRAWING_EXTENT}, "
            f"got {extent:.3g}"
        )
    return points


CustomPoints = Annotated[
    UnitPoints,
    Field(min_length=POINT_COUNT, max_length=POINT_COUNT),
    AfterValidator(check_drawing_extent),
]


def convert_to_outline(points: UnitPoints) -> PointArray:
    """Convert API points (y down) to planar points (y up) whose longer side is 1."""
    array = np.array(points, dtype=np.float64)
    outline: PointArray = (array[:, 0] - 1j * array[:, 1]) / np.ptp(array, axis=0).max()
    return outline


PRESET_OUTLINES: dict[str, PointArray] = {
    motif_id: convert_to_outline(points)
    for motif_id, points in json.loads(Path(__file__).with_name("motifs.json").read_bytes()).items()
}


def get_outline(motif_id: str, custom_points: UnitPoints | None) -> PointArray:
    return PRESET_OUTLINES[motif_id] if custom_points is None else convert_to_outline(custom_points)


class MotifChoice(ApiModel):
    """The fields that name a shape: a preset, or `custom` with its points."""

    motif_id: MotifId
    custom_points: CustomPoints | None = Field(
        None,
        validate_default=True,
        description="Points in the unit box, y down. Required for `custom`, otherwise ignored.",
    )

    @field_validator("custom_points", mode="before")
    @classmethod
    def match_motif_id(cls, points: object, info: ValidationInfo) -> object:
        if info.data.get("motif_id") != "custom":
            return None
        if points is None:
            raise ValueError(f"motifId 'custom' needs {POINT_COUNT} customPoints")
        return points
