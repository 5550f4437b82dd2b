"""Create the tables of accounts, sessions, sign-in codes and saved routes."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("refresh_token_id", sa.Uuid, nullable=False),
        sa.Column("previous_refresh_token_id", sa.Uuid),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "sign_in_states",
        sa.Column("email_digest", sa.LargeBinary, primary_key=True),
        sa.Column("code_digest", sa.LargeBinary),
        sa.Column("wrong_attempt_count", sa.Integer, nullable=False),
        sa.Column("send_times", sa.ARRAY(TIMESTAMP), nullable=False),
        sa.Column("failure_times", sa.ARRAY(TIMESTAMP), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "saved_routes",
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("slot", sa.SmallInteger, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("motif_id", sa.Text, nullable=False),
        sa.Column("custom_points", sa.JSON),
        sa.Column("coordinates_json", sa.Text, nullable=False),
        sa.Column("distance_km", sa.Double, nullable=False),
        sa.Column("target_km", sa.Double, nullable=False),
        sa.Column("mode", sa.Text, nullable=False),
        sa.Column("upright_bearing", sa.Double, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("updated_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.CheckConstraint("slot >= 0 AND slot < 20", name="slot_range"),
        sa.UniqueConstraint("user_id", "slot"),
    )


def downgrade() -> None:
    for table_name in ("saved_routes", "sign_in_states", "user_sessions", "users"):
        op.drop_table(table_name)
