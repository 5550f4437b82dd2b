"""Decides from OpenStreetMap tags where a runner may go. Extracts and Overpass share the rules."""

from collections.abc import Mapping

from runeline.matching.network import SegmentFlag

Tags = Mapping[str, str]

TRUNK_HIGHWAYS = {"trunk", "trunk_link"}
MAIN_HIGHWAYS = TRUNK_HIGHWAYS | {"primary", "primary_link", "secondary", "secondary_link"}
ROAD_HIGHWAYS = MAIN_HIGHWAYS | {
    "tertiary",
    "tertiary_link",
    "unclassified",
    "residential",
    "living_street",
    "road",
    "service",
    "pedestrian",
}
FOOT_TAG_REQUIRED_HIGHWAYS = {"cycleway", "bridleway"}
TRAIL_HIGHWAYS = FOOT_TAG_REQUIRED_HIGHWAYS | {"footway", "path", "track", "steps"}
RUNNABLE_HIGHWAYS = ROAD_HIGHWAYS | TRAIL_HIGHWAYS

EXCLUDING_TAGS = {
    ("motorroad", "yes"),
    ("indoor", "yes"),
    ("area", "yes"),
    ("route", "ferry"),
    ("railway", "platform"),
    ("public_transport", "platform"),
    ("service", "driveway"),
    ("service", "parking_aisle"),
    ("service", "drive-through"),
}
RUNNABLE_SAC_SCALES = {"strolling", "hiking"}
SIDEWALK_KEYS = ("sidewalk", "sidewalk:both", "sidewalk:left", "sidewalk:right")
SIDEWALK_VALUES = {"yes", "both", "left", "right"}
CROSSING_TAGS = {("footway", "crossing"), ("path", "crossing"), ("cycleway", "crossing")}
NON_TUNNEL_VALUES = {"no", "building_passage"}
MAX_TUNNEL_LENGTH_M = 200

FOOT_PERMISSION_VALUES = {"yes", "designated", "permissive"}
UNLOCKING_ACCESS_VALUES = FOOT_PERMISSION_VALUES | {"official"}
ALLOWING_ACCESS_VALUES = UNLOCKING_ACCESS_VALUES | {"destination"}
REFUSING_ACCESS_VALUES = {
    "no",
    "private",
    "military",
    "restricted",
    "emergency",
    "permit",
    "customers",
    "delivery",
    "agricultural",
    "forestry",
}
RECOGNISED_ACCESS_VALUES = ALLOWING_ACCESS_VALUES | REFUSING_ACCESS_VALUES

# A node without any of these keys is never blocked.
NODE_ACCESS_KEYS = ("barrier", "access", "foot", "locked", "ford")
BLOCKING_BARRIERS = {"wall", "fence"}


def split_values(value_list: str) -> set[str]:
    """Return the items of a semicolon-separated tag value."""
    return {value.strip().lower() for value in value_list.split(";")}


def get_access_values(tags: Tags) -> set[str]:
    """Return the recognised values of `foot`, or those of `access` if `foot` has none."""
    for key in ("foot", "access"):
        if key in tags and (values := split_values(tags[key]) & RECOGNISED_ACCESS_VALUES):
            return values
    return set()


def is_refused(access_values: set[str]) -> bool:
    return bool(access_values) and access_values.isdisjoint(ALLOWING_ACCESS_VALUES)


def is_ford(tags: Tags) -> bool:
    return tags.get("ford", "no") != "no"


def is_way_permitted(tags: Tags) -> bool:
    """Return whether a runner may use the way. The tunnel length limit is applied to segments."""
    highway = tags.get("highway")
    if highway not in RUNNABLE_HIGHWAYS or not EXCLUDING_TAGS.isdisjoint(tags.items()):
        return False
    if is_ford(tags) or tags.get("sac_scale", "hiking") not in RUNNABLE_SAC_SCALES:
        return False
    if is_refused(get_access_values(tags)):
        return False
    if highway in TRUNK_HIGHWAYS:
        return any(tags.get(key) in SIDEWALK_VALUES for key in SIDEWALK_KEYS)
    if highway in FOOT_TAG_REQUIRED_HIGHWAYS:
        return not split_values(tags.get("foot", "")).isdisjoint(FOOT_PERMISSION_VALUES)
    return True


def compute_way_flags(tags: Tags) -> int:
    """Return the SegmentFlag bits of a permitted way. The search turns them into costs."""
    highway = tags["highway"]
    flags = 0
    if highway in TRAIL_HIGHWAYS:
        flags |= SegmentFlag.TRAIL.value
    if highway == "steps":
        flags |= SegmentFlag.STEPS.value
    if highway in MAIN_HIGHWAYS:
        flags |= SegmentFlag.MAIN_ROAD.value
    if tags.get("tunnel", "no") not in NON_TUNNEL_VALUES:
        flags |= SegmentFlag.TUNNEL.value
    if not CROSSING_TAGS.isdisjoint(tags.items()):
        flags |= SegmentFlag.CROSSING.value
    if tags.get("foot") == "use_sidepath":
        flags |= SegmentFlag.USE_SIDEPATH.value
    if tags.get("oneway:foot") in ("yes", "-1"):
        flags |= SegmentFlag.ONE_WAY.value
    return flags


def is_way_reversed(tags: Tags) -> bool:
    """Return whether runners may pass only against the order of the way's nodes."""
    return tags.get("oneway:foot") == "-1"


def is_node_blocked(tags: Tags) -> bool:
    access_values = get_access_values(tags)
    if is_ford(tags) or is_refused(access_values):
        return True
    if tags.get("locked") == "yes":
        return access_values.isdisjoint(UNLOCKING_ACCESS_VALUES)
    if access_values:
        return False
    return tags.get("barrier") in BLOCKING_BARRIERS
