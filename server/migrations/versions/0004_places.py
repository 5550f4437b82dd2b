"""Create the tables of the place index."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def create_name_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lon", sa.Float, nullable=False),
        sa.Column("size", sa.REAL, nullable=False),
        sa.Column("cell", sa.Integer, nullable=False),
        sa.Column("kind", sa.SmallInteger, nullable=False),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text, nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "town_names",
        *create_name_columns(),
        sa.Column("is_district", sa.Boolean, nullable=False),
        sa.Column("country_code", sa.Text, nullable=False),
        sa.Column("admin1_code", sa.Text, nullable=False),
        sa.Column("admin1_name", sa.Text, nullable=False),
    )
    op.create_index("ix_town_names_key", "town_names", ["key", sa.text("size DESC")])
    op.create_index("ix_town_names_major", "town_names", ["key"], postgresql_where="size >= 5")
    op.create_index(
        "ix_town_names_cell", "town_names", ["cell", "key"], postgresql_where="kind = 0"
    )
    op.create_table(
        "local_names",
        *create_name_columns(),
        sa.Column(
            "region_id",
            sa.Integer,
            sa.ForeignKey("regions.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
    )
    op.create_index("ix_local_names_key", "local_names", ["key", sa.text("size DESC")])
    op.create_index("ix_local_names_cell", "local_names", ["cell", "key"])


def downgrade() -> None:
    op.drop_table("local_names")
    op.drop_table("town_names")
