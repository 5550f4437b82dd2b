"""The base class of request and response bodies, and field types that endpoints share."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, Strict
from pydantic.alias_generators import to_camel

MIN_TARGET_KM = 2
MAX_TARGET_KM = 42

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Coordinate = tuple[Annotated[Longitude, Strict()], Annotated[Latitude, Strict()]]
TargetKm = Annotated[float, Field(ge=MIN_TARGET_KM, le=MAX_TARGET_KM)]
Bearing = Annotated[float, Field(ge=0, le=360)]
Mode = Literal["roads", "roads_trails"]
Language = Literal["en", "de", "es", "it", "fr"]


class ApiModel(BaseModel):
    """A JSON body with camelCase keys and finite numbers."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )
