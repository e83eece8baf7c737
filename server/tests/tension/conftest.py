import pytest

from watchfloor.tension.indexing import record_ingestion_day, replace_mentions


@pytest.fixture
def create_item(create_item, database):
    """Extend the shared factory with the tension rows that ingestion writes."""

    def create_indexed_item(**columns):
        item = create_item(**columns)
        with database.begin_write() as session:
            replace_mentions(session, [item])
            record_ingestion_day(session, item.first_seen_at.date())

    return create_indexed_item
