"""Create the tables of prepared regions, online tiles and Overpass usage."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "regions",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("name", sa.Text, nullable=False, unique=True),
        sa.Column("coverage", sa.LargeBinary),
        sa.Column("data_date", sa.DateTime(timezone=True)),
        sa.Column(
            "imported_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.Column("tile_count", sa.Integer, nullable=False),
        sa.Column("segment_count", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "region_tiles",
        sa.Column("cell", sa.Integer, primary_key=True),
        sa.Column(
            "region_id",
            sa.Integer,
            sa.ForeignKey("regions.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("digest", sa.LargeBinary, nullable=False),
        sa.Column("data", sa.LargeBinary, nullable=False),
    )
    op.create_table(
        "online_tiles",
        sa.Column("cell", sa.Integer, primary_key=True),
        sa.Column("source_url", sa.Text, primary_key=True),
        sa.Column("data_date", sa.DateTime(timezone=True)),
        sa.Column("downloaded_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("digest", sa.LargeBinary, nullable=False),
        sa.Column("data", sa.LargeBinary, nullable=False),
    )
    # PostgreSQL's default compression saves little on these arrays and slows imports and searches.
    for table_name in ("region_tiles", "online_tiles"):
        op.execute(f"ALTER TABLE {table_name} ALTER COLUMN data SET STORAGE EXTERNAL")
    op.create_table(
        "overpass_usage",
        sa.Column("source_url", sa.Text, primary_key=True),
        sa.Column("day", sa.Date, nullable=False),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("byte_count", sa.BigInteger, nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("overpass_usage", "online_tiles", "region_tiles", "regions"):
        op.drop_table(table_name)
