"""The operations of openapi.json, and a valid body for each that takes one."""

import json
from pathlib import Path

from tests.auth.helpers import EMAIL
from tests.saved_routes.helpers import COORDINATES, build_route

SPECIFICATION = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in SPECIFICATION["paths"].items()
    for method, operation in operations.items()
}

CUSTOM_MOTIF = {"motifId": "custom", "customPoints": [[i / 63, (i / 63) ** 2] for i in range(64)]}
SEARCH_REQUEST = {
    "id": None,
    "start": {"lat": 47.07, "lon": 15.44},
    "targetKm": 5,
    "mode": "roads_trails",
    **CUSTOM_MOTIF,
}
VALID_BODIES = {
    "POST /auth/code": {"email": EMAIL, "language": "de"},
    "POST /auth/verify": {"email": EMAIL, "code": "123456"},
    "POST /gpx": {"name": "Heart", "coordinates": COORDINATES},
    "POST /routes": build_route(id=None, **CUSTOM_MOTIF),
    "PATCH /routes/{id}": {"name": "Heart"},
    "POST /search": SEARCH_REQUEST,
}


def list_operation_labels(key):
    """Return the labels of the operations whose OpenAPI object has a value under key."""
    return [label for label, operation in OPERATIONS.items() if operation.get(key)]
