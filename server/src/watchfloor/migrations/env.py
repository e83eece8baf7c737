"""The Alembic environment."""

from contextlib import closing
from importlib import import_module
from pathlib import Path
from typing import Literal

from alembic import context
from sqlalchemy import Enum

from watchfloor.database import Base, Database, UtcDateTime
from watchfloor.settings import Settings


def import_models() -> None:
    for path in Path(__file__).parents[1].glob("*/models.py"):
        import_module(f"watchfloor.{path.parent.name}.models")


def include_name(name: str | None, _type: str, _parent_names: object) -> bool:
    """Hide the full-text tables and index, which have no model, from autogenerate."""
    return not (name or "").startswith("news_search")


def render_item(_type: str, item: object, _context: object) -> str | Literal[False]:
    """Render storage types, so that a revision does not depend on application code."""
    if isinstance(item, UtcDateTime):
        return "sa.DateTime()"
    if isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


import_models()
database_url = context.config.attributes.get("database_url") or Settings().database_url
with closing(Database(database_url)) as database, database.write_engine.connect() as connection:
    if connection.dialect.name == "sqlite":
        # A batch operation drops and recreates its table, which would cascade to child rows.
        connection.connection.cursor().execute("PRAGMA foreign_keys=OFF")
    context.configure(
        connection=connection,
        include_name=include_name,
        render_as_batch=True,
        render_item=render_item,
        target_metadata=Base.metadata,
        transactional_ddl=True,
    )
    with context.begin_transaction():
        context.run_migrations()
