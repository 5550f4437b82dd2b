"""Create the tables of search jobs, workers, rate limits and Celery's broker."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"

# Kombu would create its tables on first use, but processes that start together race to do so.
# The trigger lets a waiting worker skip its polling interval.
BROKER_SCHEMA = """
CREATE SEQUENCE queue_id_sequence;
CREATE TABLE kombu_queue (id integer PRIMARY KEY, name varchar(200) UNIQUE);
INSERT INTO kombu_queue
SELECT nextval('queue_id_sequence'), unnest(ARRAY['search', 'download', 'maintenance']);

CREATE SEQUENCE message_id_sequence AS integer CYCLE;
CREATE TABLE kombu_message (
    id integer PRIMARY KEY,
    visible boolean,
    timestamp timestamp,
    payload text NOT NULL,
    version smallint NOT NULL,
    queue_id integer REFERENCES kombu_queue
);
CREATE INDEX ix_kombu_message_visible ON kombu_message (visible);

CREATE FUNCTION notify_broker_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NOTIFY broker_messages;
    RETURN NULL;
END $$;
CREATE TRIGGER notify_broker_message AFTER INSERT ON kombu_message
EXECUTE FUNCTION notify_broker_message();
"""


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.create_table(
        "search_jobs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("parameters", JSONB, nullable=False),
        sa.Column("status", sa.String, nullable=False),
        sa.Column("source", sa.String),
        sa.Column("reason", sa.String),
        sa.Column("max_distance_km", sa.Double),
        sa.Column("response_json", sa.Text),
        sa.Column("queue", sa.String),
        sa.Column("claim_id", sa.Uuid),
        sa.Column("heartbeat_at", timestamp),
        sa.Column("was_reclaimed", sa.Boolean, nullable=False),
        sa.Column("created_at", timestamp, nullable=False, server_default=sa.func.now()),
    )
    # Compressing a result would take longer than writing and reading it.
    op.execute("ALTER TABLE search_jobs ALTER response_json SET STORAGE EXTERNAL")
    op.create_index("ix_search_jobs_created_at", "search_jobs", ["created_at"])
    op.create_index(
        "ix_search_jobs_queue",
        "search_jobs",
        ["queue", "created_at"],
        postgresql_where=sa.text("queue IS NOT NULL"),
    )
    op.create_table(
        "search_workers",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("heartbeat_at", timestamp, nullable=False),
    )
    # An unlogged table commits without waiting for the disk, and a crash only resets the counters.
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_digest", sa.LargeBinary, primary_key=True),
        sa.Column("hit_count", sa.Integer, nullable=False),
        sa.Column("expires_at", timestamp, nullable=False),
        prefixes=["UNLOGGED"],
    )
    op.execute(BROKER_SCHEMA)


def downgrade() -> None:
    op.execute("DROP TABLE kombu_message, kombu_queue")
    op.execute("DROP SEQUENCE message_id_sequence, queue_id_sequence")
    op.execute("DROP FUNCTION notify_broker_message")
    op.drop_table("rate_limit_counters")
    op.drop_table("search_workers")
    op.drop_table("search_jobs")
