"""The example routes endpoint."""

from functools import cache

from apiflask import APIBlueprint
from flask import Response
from pydantic import TypeAdapter

from runeline.examples.schemas import ExampleRoute
from runeline.examples.storage import read_example_routes
from runeline.responses import build_conditional_response

blueprint = APIBlueprint("examples", __name__)


@cache
def serialise_examples() -> bytes:
    return TypeAdapter(list[ExampleRoute]).dump_json(read_example_routes(), by_alias=True)


@blueprint.get("/examples")
@blueprint.output(list[ExampleRoute])  # type: ignore[arg-type]
@blueprint.doc(responses={304: "The ETag still matches"})
def list_examples() -> Response:
    """Return the example routes, grouped by town. Data © OpenStreetMap contributors, ODbL."""
    response = build_conditional_response(serialise_examples())
    # The phone's HTTP cache may keep this public list, and revalidates it with the ETag.
    response.cache_control.no_cache = True
    return response
