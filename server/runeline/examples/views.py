"""The example routes endpoint."""

from apiflask import APIBlueprint

from runeline.examples.schemas import ExampleRoute

blueprint = APIBlueprint("examples", __name__)


@blueprint.get("/examples")
@blueprint.output(list[ExampleRoute])
def list_examples() -> list[ExampleRoute]:
    """Return the example routes, grouped by town. Data © OpenStreetMap contributors, ODbL."""
    return []
