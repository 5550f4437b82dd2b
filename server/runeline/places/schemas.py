"""The query and the response of the place search."""

from pydantic import Field

from runeline.schemas import ApiModel, Language, Latitude, Longitude

MAX_QUERY_LENGTH = 100


class PlaceQuery(ApiModel):
    q: str = Field(
        max_length=MAX_QUERY_LENGTH,
        description="A name or its beginning, optionally followed by a town, region or country.",
    )
    lat: Latitude | None = Field(None, description="With `lon`: prefer places near this point.")
    lon: Longitude | None = None
    language: Language = Field("en", description="The language of country names.")


class Place(ApiModel):
    name: str = Field(description="The name that matched the query.")
    region: str = Field(description="Such as `Styria, Austria`; may be empty.")
    country_code: str | None = Field(description="ISO 3166-1 alpha-2 code, if known.")
    lat: Latitude
    lon: Longitude
