"""Lists and deletes prepared regions."""

from collections.abc import Sequence

from sqlalchemy import delete, select

from runeline.database import db
from runeline.path_data.models import Region


def list_regions() -> Sequence[Region]:
    return db.session.scalars(select(Region).order_by(Region.name)).all()


def delete_region(name: str) -> bool:
    """Delete a region with its tiles and places, without committing. Return whether it existed."""
    query = delete(Region).where(Region.name == name).returning(Region.id)
    return db.session.scalar(query) is not None
