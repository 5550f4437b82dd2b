"""Maps OpenStreetMap tags and GeoNames towns to the layers and fields of Mapbox Streets v8."""

from dataclasses import dataclass

from runeline.places.local_import import Tags

MIN_STREET_NAME_ZOOM = 13
MIN_ZOOM_BY_MAIN_ROAD = {"motorway": 8, "trunk": 8, "primary": 9, "secondary": 9, "tertiary": 10}
ROAD_CLASSES = {
    **{highway: (highway, zoom) for highway, zoom in MIN_ZOOM_BY_MAIN_ROAD.items()},
    **{f"{highway}_link": (f"{highway}_link", 12) for highway in MIN_ZOOM_BY_MAIN_ROAD},
    **dict.fromkeys(["residential", "unclassified", "living_street", "road"], ("street", 11)),
    "pedestrian": ("pedestrian", 12),
    "service": ("service", 12),
    "track": ("track", 12),
    **dict.fromkeys(["footway", "path", "cycleway", "bridleway", "steps"], ("path", 12)),
}
LANDUSE_CLASSES = {
    ("leisure", "park"): "park",
    ("leisure", "garden"): "park",
    ("leisure", "golf_course"): "park",
    ("leisure", "pitch"): "pitch",
    ("natural", "wood"): "wood",
    ("natural", "scrub"): "scrub",
    ("landuse", "forest"): "wood",
    ("landuse", "grass"): "grass",
    ("landuse", "meadow"): "grass",
    ("landuse", "allotments"): "grass",
    ("landuse", "village_green"): "park",
    ("landuse", "recreation_ground"): "park",
    ("landuse", "cemetery"): "cemetery",
    ("landuse", "farmland"): "agriculture",
    ("landuse", "vineyard"): "agriculture",
    ("landuse", "residential"): "residential",
}
WATER_TAGS = {("natural", "water"), ("waterway", "riverbank"), ("landuse", "reservoir")}
MIN_ZOOM_BY_WATERWAY = {"river": 9, "canal": 11, "stream": 13}
MIN_ZOOM_BY_DISTRICT = {"suburb": 11, "quarter": 13, "neighbourhood": 14}
DISTRICT_SYMBOL_RANK = 16
# By zoom: the decimal logarithm of the population from which a town has a label.
MIN_TOWN_SIZES = (7, 7, 6.8, 6.4, 6, 5.4, 5, 4.5, 4.1, 3.6, 3.2, 0)
TAG_KEYS = ("highway", "railway", "waterway", "natural", "landuse", "leisure", "building", "place")


@dataclass(frozen=True)
class FeatureType:
    """What a feature is. Features of equal type can share one geometry in a tile."""

    layer: str
    min_zoom: int
    fields: tuple[tuple[str, str | int], ...] = ()
    name: str | None = None

    def get_properties(self) -> dict[str, str | int]:
        return dict(self.fields) | ({"name": self.name} if self.name else {})


def get_structure(tags: Tags) -> str:
    return next((key for key in ("bridge", "tunnel") if tags.get(key) not in (None, "no")), "none")


def classify_line(tags: Tags) -> FeatureType | None:
    structure = get_structure(tags)
    highway, waterway = tags.get("highway") or "", tags.get("waterway") or ""
    if highway in ROAD_CLASSES:
        road_class, min_zoom = ROAD_CLASSES[highway]
        footway = tags.get("footway") or ""
        road_type, min_zoom = (
            (footway, 14) if footway in ("sidewalk", "crossing") else (highway, min_zoom)
        )
        fields = (("class", road_class), ("type", road_type), ("structure", structure))
        return FeatureType("road", min_zoom, fields, tags.get("name"))
    if tags.get("railway") == "rail" and not tags.get("service"):
        return FeatureType("road", 12, (("class", "major_rail"), ("structure", structure)))
    if waterway in MIN_ZOOM_BY_WATERWAY and structure != "tunnel":
        return FeatureType("waterway", MIN_ZOOM_BY_WATERWAY[waterway], (("class", waterway),))
    return None


def classify_area(tags: Tags) -> FeatureType | None:
    if any(tags.get(key) == value for key, value in WATER_TAGS):
        return FeatureType("water", 8)
    for (key, value), landuse_class in LANDUSE_CLASSES.items():
        if tags.get(key) == value:
            return FeatureType("landuse", 9, (("class", landuse_class),))
    return FeatureType("building", 14) if tags.get("building") else None


def create_label_type(
    name: str, label_class: str, place_type: str, min_zoom: int, symbol_rank: int
) -> FeatureType:
    # Labels are thinned by min_zoom, so each one has the filterrank that every style shows.
    fields = (
        ("class", label_class),
        ("type", place_type),
        ("symbolrank", symbol_rank),
        ("filterrank", 1),
        ("worldview", "all"),
    )
    return FeatureType("place_label", min_zoom, fields, name)


def classify_point(tags: Tags) -> FeatureType | None:
    place_type, name = tags.get("place") or "", tags.get("name")
    if not name or place_type not in MIN_ZOOM_BY_DISTRICT:
        return None
    min_zoom = MIN_ZOOM_BY_DISTRICT[place_type]
    return create_label_type(
        name, "settlement_subdivision", place_type, min_zoom, DISTRICT_SYMBOL_RANK
    )


def classify_town(name: str, size: float, is_district: bool) -> FeatureType:
    if is_district:
        min_zoom = MIN_ZOOM_BY_DISTRICT["suburb"]
        return create_label_type(
            name, "settlement_subdivision", "suburb", min_zoom, DISTRICT_SYMBOL_RANK
        )
    min_zoom = sum(size < min_size for min_size in MIN_TOWN_SIZES)
    place_type = "city" if size >= 5 else "town" if size >= 3.7 else "village"
    return create_label_type(name, "settlement", place_type, min_zoom, min_zoom + 4)
