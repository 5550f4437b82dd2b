"""The SQLAlchemy extension, the base class of every table, and the migrations."""

from datetime import datetime
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData
from sqlalchemy.orm import DeclarativeBase

MIGRATION_DIRECTORY = Path(__file__).parent.parent / "migrations"
POOL_TIMEOUT_S = 5
# These bound the wait for a server that has vanished from the network: when connecting, when
# sending, and when only waiting for a reply or a notification.
CONNECT_ARGUMENTS = {
    "connect_timeout": 3,
    "tcp_user_timeout": 5000,
    "keepalives_idle": 5,
    "keepalives_interval": 1,
    "keepalives_count": 3,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True)}  # noqa: RUF012


db = SQLAlchemy(metadata=Base.metadata)


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        "pool_timeout": POOL_TIMEOUT_S,
        # Statement parameters hold email addresses and coordinates, which must stay out of logs.
        "hide_parameters": True,
        "connect_args": {**CONNECT_ARGUMENTS, "options": "-c timezone=UTC"},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY))
