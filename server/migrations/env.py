"""Runs the migrations on the database of the current Flask application."""

from alembic import context

from runeline.command_errors import report_database_errors
from runeline.database import Base, db


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leave out the tables that Celery's broker creates for itself."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


with report_database_errors(), db.engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
