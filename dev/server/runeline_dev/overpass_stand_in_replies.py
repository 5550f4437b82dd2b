"""The replies of the Overpass stand-in: generated streets, and each documented failure."""

import json
from collections.abc import Iterable
from typing import Literal, NamedTuple

from runeline.path_data.grid import Box
from runeline_dev.generated_streets import Junction, Street, generate_streets, has_locked_gate

Behaviour = Literal[
    "streets",
    "empty",
    "bad_request",
    "not_acceptable",
    "too_many_requests",
    "gateway_timeout",
    "remark",
    "html",
    "truncated_json",
    "closed_connection",
]

ERROR_PAGES: dict[Behaviour, tuple[int, str]] = {
    "bad_request": (400, "parse error: Unknown type"),
    "not_acceptable": (406, "Not Acceptable"),
    "too_many_requests": (
        429,
        "runtime error: Dispatcher_Client::request_read_and_idx::rate_limited",
    ),
    "gateway_timeout": (504, "runtime error: Dispatcher_Client::request_read_and_idx::timeout"),
    "html": (200, "runtime error: Dispatcher_Client::request_read_and_idx::duplicate_query"),
}
TIMEOUT_REMARK = 'runtime error: Query timed out in "print" at line 3 after 91 seconds.'
DATA_DATE = "2026-01-01T00:00:00Z"


class Reply(NamedTuple):
    status: int
    content_type: str
    body: bytes


def build_elements(streets: Iterable[Street]) -> list[dict[str, object]]:
    """Return the ways and then the tagged nodes, in the order of the production query."""
    elements: list[dict[str, object]] = []
    junctions: set[Junction] = set()
    for street in streets:
        junctions.update(street.junctions)
        elements.append(
            {
                "type": "way",
                "id": street.way_id,
                "nodes": [junction.node_id for junction in street.junctions],
                "geometry": [{"lat": lat, "lon": lon} for _, lon, lat in street.junctions],
                "tags": street.tags,
            }
        )
    for node_id, lon, lat in sorted(filter(has_locked_gate, junctions)):
        tags = {"barrier": "gate", "locked": "yes"}
        elements.append({"type": "node", "id": node_id, "lat": lat, "lon": lon, "tags": tags})
    return elements


def build_reply(behaviour: Behaviour, box: Box) -> Reply:
    if behaviour in ERROR_PAGES:
        status, message = ERROR_PAGES[behaviour]
        page = f"<!DOCTYPE html><html><body><p><strong>Error</strong>: {message}</p></body></html>"
        return Reply(status, "text/html; charset=utf-8", page.encode())

    elements = [] if behaviour == "empty" else build_elements(generate_streets(*box))
    document = {
        "version": 0.6,
        "generator": "Runeline Overpass stand-in",
        "osm3s": {"timestamp_osm_base": DATA_DATE},
        "elements": elements,
    }
    if behaviour == "remark":
        document |= {"elements": elements[: len(elements) // 2], "remark": TIMEOUT_REMARK}
    body = json.dumps(document).encode()
    if behaviour == "truncated_json":
        body = body[: len(body) // 2]
    return Reply(200, "application/json", body)
