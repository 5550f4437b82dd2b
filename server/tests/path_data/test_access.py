import pytest

from runeline.matching.network import SegmentFlag
from runeline.path_data.access import compute_way_flags, is_node_blocked, is_way_permitted

MINOR_ROADS = [
    "residential",
    "living_street",
    "unclassified",
    "road",
    "pedestrian",
    "service",
    "tertiary",
    "tertiary_link",
]
BIG_ROADS = ["secondary", "secondary_link", "primary", "primary_link"]
TRAILS = ["footway", "path", "track", "steps"]
FORBIDDEN_HIGHWAYS = [
    "motorway",
    "motorway_link",
    "construction",
    "proposed",
    "raceway",
    "busway",
    "bus_guideway",
    "via_ferrata",
    "platform",
    "corridor",
    "elevator",
    "unknown_value",
]
ALLOWING_VALUES = ["yes", "designated", "official", "permissive", "destination"]
REFUSING_VALUES = [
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
]


def parse_tags(text):
    return dict(tag.split("=") for tag in text.split())


@pytest.mark.parametrize("highway", MINOR_ROADS + BIG_ROADS + TRAILS)
def test_road_or_trail_is_permitted(highway):
    assert is_way_permitted({"highway": highway})


@pytest.mark.parametrize("highway", FORBIDDEN_HIGHWAYS)
def test_forbidden_highway_is_refused_despite_foot_yes(highway):
    assert not is_way_permitted({"highway": highway, "foot": "yes", "sidewalk": "both"})


@pytest.mark.parametrize(
    "tags",
    [
        "highway=primary motorroad=yes",
        "highway=footway indoor=yes",
        "highway=pedestrian area=yes",
        "highway=footway railway=platform",
        "highway=footway public_transport=platform",
        "route=ferry",
        "highway=unclassified route=ferry",
        "highway=service service=driveway",
        "highway=service service=parking_aisle",
        "highway=service service=drive-through",
        "highway=path sac_scale=mountain_hiking",
        "highway=path sac_scale=demanding_mountain_hiking",
        "highway=path sac_scale=alpine_hiking",
        "highway=path sac_scale=demanding_alpine_hiking",
        "highway=path sac_scale=difficult_alpine_hiking",
        "highway=path sac_scale=T3",
        "highway=track ford=yes",
        "highway=path ford=stepping_stones",
    ],
)
def test_exclusion_overrides_foot_yes(tags):
    assert not is_way_permitted(parse_tags(f"{tags} foot=yes"))


@pytest.mark.parametrize(
    "tags",
    [
        "highway=primary motorroad=no",
        "highway=service service=alley",
        "highway=path sac_scale=hiking",
        "highway=path sac_scale=strolling",
        "highway=track ford=no",
        "highway=secondary sidewalk=separate",
        "highway=secondary foot=use_sidepath",
    ],
)
def test_tag_that_resembles_an_exclusion_is_permitted(tags):
    assert is_way_permitted(parse_tags(tags))


@pytest.mark.parametrize("highway", ["trunk", "trunk_link"])
@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("", False),
        ("foot=yes", False),
        ("sidewalk=no", False),
        ("sidewalk=separate", False),
        ("sidewalk:both=no", False),
        ("sidewalk=both foot=no", False),
        ("sidewalk=yes", True),
        ("sidewalk=both", True),
        ("sidewalk=left", True),
        ("sidewalk=right", True),
        ("sidewalk:both=yes", True),
        ("sidewalk:left=no sidewalk:right=yes", True),
    ],
)
def test_trunk_needs_a_sidewalk(highway, tags, expected):
    assert is_way_permitted(parse_tags(f"highway={highway} {tags}")) is expected


@pytest.mark.parametrize("highway", ["cycleway", "bridleway"])
@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("", False),
        ("access=yes", False),
        ("foot=no", False),
        ("foot=yes", True),
        ("foot=designated", True),
        ("foot=permissive", True),
    ],
)
def test_cycleway_and_bridleway_need_foot_permission(highway, tags, expected):
    assert is_way_permitted(parse_tags(f"highway={highway} {tags}")) is expected


@pytest.mark.parametrize("key", ["foot", "access"])
@pytest.mark.parametrize("value", REFUSING_VALUES)
def test_refusing_access_value_refuses_way(key, value):
    assert not is_way_permitted({"highway": "track", key: value})


@pytest.mark.parametrize("value", ALLOWING_VALUES)
def test_allowing_foot_value_overrides_private_access(value):
    assert is_way_permitted({"highway": "track", "access": "private", "foot": value})


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("access=yes foot=no", False),
        ("access=private foot=unknown", False),
        ("access=private foot=use_sidepath", False),
        ("access=unknown", True),
    ],
)
def test_first_recognised_access_value_decides(tags, expected):
    assert is_way_permitted(parse_tags(f"highway=track {tags}")) is expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("agricultural;destination", True),
        ("private; yes", True),
        ("agricultural;forestry", False),
        ("unknown; Private", False),
    ],
)
def test_any_allowing_value_in_a_list_wins(value, expected):
    assert is_way_permitted({"highway": "track", "access": value}) is expected


@pytest.mark.parametrize(
    ("tags", "expected_flags"),
    [
        *((f"highway={highway}", 0) for highway in MINOR_ROADS),
        *((f"highway={highway}", SegmentFlag.MAIN_ROAD) for highway in BIG_ROADS),
        ("highway=trunk sidewalk=both", SegmentFlag.MAIN_ROAD),
        ("highway=footway", SegmentFlag.TRAIL),
        ("highway=path", SegmentFlag.TRAIL),
        ("highway=track", SegmentFlag.TRAIL),
        ("highway=cycleway foot=yes", SegmentFlag.TRAIL),
        ("highway=bridleway foot=yes", SegmentFlag.TRAIL),
        ("highway=steps", SegmentFlag.TRAIL | SegmentFlag.STEPS),
        ("highway=footway footway=sidewalk", SegmentFlag.TRAIL),
        ("highway=footway footway=crossing", SegmentFlag.TRAIL | SegmentFlag.CROSSING),
        ("highway=residential tunnel=yes", SegmentFlag.TUNNEL),
        ("highway=residential tunnel=building_passage", 0),
        ("highway=residential tunnel=no", 0),
        ("highway=residential sidewalk=separate", 0),
        ("highway=residential foot=use_sidepath", SegmentFlag.USE_SIDEPATH),
        ("highway=residential oneway=yes", 0),
        ("highway=residential oneway:foot=no", 0),
        ("highway=residential oneway:foot=yes", SegmentFlag.ONE_WAY),
        ("highway=residential oneway:foot=-1", SegmentFlag.ONE_WAY),
    ],
)
def test_flags_describe_way(tags, expected_flags):
    assert compute_way_flags(parse_tags(tags)) == expected_flags


@pytest.mark.parametrize(
    "tags",
    [
        "barrier=gate access=private",
        "barrier=gate access=yes foot=no",
        "access=no",
        "barrier=gate locked=yes",
        "barrier=gate locked=yes access=destination",
        "barrier=wall",
        "barrier=fence",
        "ford=yes",
        "ford=yes foot=yes",
    ],
)
def test_node_blocks(tags):
    assert is_node_blocked(parse_tags(tags))


@pytest.mark.parametrize(
    "tags",
    [
        "",
        "barrier=gate",
        "barrier=bollard",
        "barrier=stile",
        "barrier=gate locked=no",
        "barrier=gate access=private foot=yes",
        "barrier=gate locked=yes foot=yes",
        "barrier=gate locked=yes access=designated",
        "barrier=gate locked=yes access=official",
        "barrier=gate locked=yes access=permissive",
        "barrier=fence foot=yes",
        "barrier=wall access=destination",
        "ford=no",
    ],
)
def test_node_passes(tags):
    assert not is_node_blocked(parse_tags(tags))
