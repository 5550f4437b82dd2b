"""The `flask places` commands."""

from pathlib import Path

import click
from flask.cli import AppGroup
from tqdm import tqdm

from runeline.command_errors import report_database_errors
from runeline.places.geonames import GeoNamesError, read_admin1_names, read_towns
from runeline.places.town_import import replace_towns

INPUT_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)

places_cli = AppGroup("places", help="Manage the towns of the place search.")


@places_cli.command("import")
@click.argument("file", type=INPUT_FILE)
@click.option("--admin1", type=INPUT_FILE, help="admin1CodesASCII.txt, for state names.")
@report_database_errors()
def run_import(file: Path, admin1: Path | None) -> None:
    """Replace all towns by those of a GeoNames dump (.txt or .zip)."""
    try:
        admin1_names = read_admin1_names(admin1) if admin1 else {}
        with tqdm(read_towns(file), unit=" towns", disable=None, leave=False) as towns:
            town_count = replace_towns(towns, admin1_names)
    except (GeoNamesError, OSError) as error:
        raise click.ClickException(f"{error}. The stored towns are unchanged.") from None
    click.echo(f"Imported {town_count:,} towns.")
