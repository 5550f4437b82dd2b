"""Reads and writes the two data files of the examples."""

from pathlib import Path

from pydantic import TypeAdapter

from runeline.examples.schemas import ExampleCollection, ExampleRoute, ExampleSelection

ROUTE_FILE = Path(__file__).with_name("routes.json")
SELECTION_FILE = Path(__file__).with_name("selection.json")


def read_example_routes() -> list[ExampleRoute]:
    return ExampleCollection.model_validate_json(ROUTE_FILE.read_bytes()).routes


def read_selections(path: Path) -> list[ExampleSelection]:
    return TypeAdapter(list[ExampleSelection]).validate_json(path.read_bytes())


def write_example_routes(routes: list[ExampleRoute], path: Path) -> None:
    collection = ExampleCollection(routes=routes)
    path.write_text(collection.model_dump_json(by_alias=True) + "\n", encoding="utf-8")
