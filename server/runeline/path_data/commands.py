"""The `flask regions` commands."""

from pathlib import Path

import click
from flask.cli import AppGroup

from runeline.command_errors import report_database_errors
from runeline.database import db
from runeline.path_data.errors import RegionImportError
from runeline.path_data.models import Region
from runeline.path_data.region_import import import_region
from runeline.path_data.regions import delete_region, list_regions

INPUT_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)

regions_cli = AppGroup("regions", help="Manage prepared path data.")


def format_region(region: Region) -> str:
    data_date = f"{region.data_date:%Y-%m-%d}" if region.data_date else "unknown"
    return (
        f"{region.name}: {region.segment_count:,} segments in {region.tile_count:,} tiles,"
        f" coverage by {'.poly' if region.coverage else 'tiles'}, data date {data_date},"
        f" imported {region.imported_at:%Y-%m-%d %H:%M} UTC"
    )


@regions_cli.command("import")
@click.argument("file", type=INPUT_FILE)
@click.option("--poly", type=INPUT_FILE, help="Boundary of the covered area, as a .poly file.")
@click.option("--name", help="Name of the region. Default: the file name without its suffix.")
@report_database_errors()
def run_import(file: Path, poly: Path | None, name: str | None) -> None:
    """Import FILE (.osm.pbf, .osm, .osm.gz or .osm.bz2), replacing the region of that name."""
    try:
        region = import_region(file, name, poly)
    except (RegionImportError, OSError) as error:
        raise click.ClickException(f"{error}. No region was changed.") from None
    click.echo(format_region(region))


@regions_cli.command("list")
@report_database_errors()
def run_list() -> None:
    """List the prepared regions."""
    click.echo("\n".join(map(format_region, list_regions())) or "No regions.")


@regions_cli.command("delete")
@click.argument("name")
@report_database_errors()
def run_delete(name: str) -> None:
    """Delete the region NAME with its tiles and places."""
    if not delete_region(name.strip()):
        raise click.ClickException(f"No region is called {name!r}. See `flask regions list`.")
    db.session.commit()
    click.echo(f"Deleted {name}.")
