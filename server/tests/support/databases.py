"""A migrated, empty database for each test: a SQLite file, or PostgreSQL at TEST_DATABASE_URL."""

import os
import shutil
import uuid

import pytest
from sqlalchemy import MetaData, create_engine, make_url

from watchfloor.migrations.runner import upgrade_database

POSTGRESQL_URL = os.environ.get("TEST_DATABASE_URL")


@pytest.fixture
def database_url(request):
    return request.getfixturevalue("postgresql_url" if POSTGRESQL_URL else "sqlite_url")


@pytest.fixture(scope="session")
def sqlite_template_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "watchfloor.db"
    upgrade_database(f"sqlite:///{path}")
    return path


@pytest.fixture
def sqlite_url(sqlite_template_path, tmp_path):
    return f"sqlite:///{shutil.copy(sqlite_template_path, tmp_path)}"


@pytest.fixture(scope="session")
def postgresql_engine():
    """Create one database for this pytest process, so that xdist workers are isolated."""
    name = f"watchfloor_test_{uuid.uuid4().hex}"
    # A cluster created without a locale is SQL_ASCII, for which the driver returns text as bytes.
    admin_engine = create_engine(
        POSTGRESQL_URL, client_encoding="utf8", isolation_level="AUTOCOMMIT"
    )
    engine = create_engine(make_url(POSTGRESQL_URL).set(database=name))
    with admin_engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        upgrade_database(engine.url.render_as_string(hide_password=False))
        yield engine
        engine.dispose()
        connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
    admin_engine.dispose()


@pytest.fixture(scope="session")
def postgresql_tables(postgresql_engine):
    metadata = MetaData()
    metadata.reflect(postgresql_engine, only=lambda name, _metadata: name != "alembic_version")
    return metadata.sorted_tables


@pytest.fixture
def postgresql_url(postgresql_engine, postgresql_tables):
    with postgresql_engine.begin() as connection:
        for table in reversed(postgresql_tables):
            connection.execute(table.delete())
    return postgresql_engine.url.render_as_string(hide_password=False)
