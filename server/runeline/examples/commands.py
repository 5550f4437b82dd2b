"""The `flask examples` commands."""

from pathlib import Path

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from runeline.command_errors import report_database_errors
from runeline.examples.storage import (
    ROUTE_FILE,
    SELECTION_FILE,
    read_selections,
    write_example_routes,
)

examples_cli = AppGroup("examples", help="Manage the example routes.")


@examples_cli.command("generate")
@click.option(
    "--selection",
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
    default=SELECTION_FILE,
    help="The searches to run. Default: the bundled selection.json.",
)
@click.option(
    "--output",
    type=click.Path(dir_okay=False, path_type=Path),
    default=ROUTE_FILE,
    help="Default: the bundled routes.json.",
)
@report_database_errors()
def run_generate(selection: Path, output: Path) -> None:
    """Run the selected searches on the prepared regions, and write the routes."""
    # The search loads Numba, which the API processes do without.
    from runeline.examples.generation import ExampleError, generate_example

    try:
        routes = [generate_example(entry) for entry in read_selections(selection)]
    except (ExampleError, ValidationError) as error:
        raise click.ClickException(f"{error}. {output.name} is unchanged.") from None
    write_example_routes(routes, output)
    click.echo(f"Wrote {len(routes)} routes. Look at each one on the map before you commit them.")
