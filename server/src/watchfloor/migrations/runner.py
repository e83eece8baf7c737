from alembic import command
from alembic.config import Config

from watchfloor.broker import prepare_broker
from watchfloor.context import Context
from watchfloor.sources import catalog as source_catalog
from watchfloor.streams import catalog as stream_catalog


def prepare_storage(context: Context) -> None:
    """Bring the schema, the broker's tables and the built-in catalogs up to date."""
    upgrade_database(context.settings.database_url)
    prepare_broker(context.settings.broker_url)
    with context.database.begin_write() as session:
        source_catalog.install_catalog(session, now=context.get_time())
        stream_catalog.install_catalog(session, now=context.get_time())


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "watchfloor:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
