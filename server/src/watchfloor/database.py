"""Engines, sessions, column types and the SQL that differs between SQLite and PostgreSQL."""

import sqlite3
import zlib
from contextlib import AbstractContextManager
from datetime import UTC, datetime
from enum import StrEnum
from pathlib import Path

from sqlalchemy import (
    Connection,
    DateTime,
    Dialect,
    Engine,
    Enum,
    MetaData,
    TypeDecorator,
    create_engine,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import DeclarativeBase, Session, registry, sessionmaker

SQLITE_BUSY_TIMEOUT_SECONDS = 30
SQLITE_MMAP_BYTES = 2**31


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime as naive UTC, since SQLite has no time zones, and reads it aware."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"datetime {value} has no tzinfo")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    """Base of all models. Mapped[datetime] is UTC, and a Mapped[StrEnum] stores its value."""

    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            datetime: UtcDateTime,
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class Database:
    """Opens sessions. A route opens one inside its handler: a yield dependency can deadlock."""

    def __init__(self, url: str) -> None:
        if make_url(url).get_backend_name() == "sqlite":
            self.read_engine = _create_sqlite_engine(url, begin_statement="BEGIN")
            # A deferred transaction that upgrades to a write fails without waiting for the lock.
            self.write_engine = _create_sqlite_engine(url, begin_statement="BEGIN IMMEDIATE")
        else:
            self.read_engine = self.write_engine = create_engine(
                url, pool_pre_ping=True, hide_parameters=True
            )
        self._read_sessions = sessionmaker(self.read_engine)
        self._write_sessions = sessionmaker(self.write_engine, expire_on_commit=False)

    def begin_read(self) -> AbstractContextManager[Session]:
        return self._read_sessions()

    def begin_write(self) -> AbstractContextManager[Session]:
        """Open a transaction that commits on exit. Make no network call inside it."""
        return self._write_sessions.begin()

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()


def build_upsert(session: Session, model: type[Base]) -> sqlite.Insert | postgresql.Insert:
    """Return the dialect's INSERT, which has on_conflict_do_update and on_conflict_do_nothing."""
    return sqlite.insert(model) if is_sqlite(session) else postgresql.insert(model)


def acquire_transaction_lock(session: Session, name: str) -> None:
    """Serialise the write transactions that pass the same name. SQLite serialises all of them."""
    if not is_sqlite(session):
        session.execute(select(func.pg_advisory_xact_lock(zlib.crc32(name.encode()))))


def is_sqlite(session: Session) -> bool:
    return session.get_bind().dialect.name == "sqlite"


def _create_sqlite_engine(url: str, *, begin_statement: str) -> Engine:
    # hide_parameters keeps install identifiers and tokens out of logged exceptions.
    engine = create_engine(
        url, connect_args={"timeout": SQLITE_BUSY_TIMEOUT_SECONDS}, hide_parameters=True
    )

    @event.listens_for(engine, "do_connect")
    def create_directory(*_arguments: object) -> None:
        Path(engine.url.database or "").parent.mkdir(parents=True, exist_ok=True)

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        # The driver would otherwise run reads outside the transaction.
        connection.isolation_level = None
        connection.execute("PRAGMA journal_mode=WAL")
        connection.execute("PRAGMA synchronous=NORMAL")
        connection.execute("PRAGMA foreign_keys=ON")
        # Each commit empties the other connections' page caches, but not the mapped pages.
        connection.execute(f"PRAGMA mmap_size={SQLITE_MMAP_BYTES}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine
