import pytest

from tests.support.feeds import build_item, build_rss
from watchfloor.ingestion.tasks import poll_sources
from watchfloor.tension.service import find_overview


@pytest.fixture
def ingest_titles(context, clock, network, task_queue, create_source):
    """Poll a feed whose entries share one link, run the queued tasks and return the top score."""

    def ingest_titles(*titles):
        network.set_response(create_source().url, build_rss(*map(build_item, titles)))
        clock.advance_time(minutes=10)
        poll_sources(context)
        task_queue.run_tasks(context)
        with context.database.begin_read() as session:
            return find_overview(session).pairs[0].score

    return ingest_titles


def test_ingestion_rescores_without_waiting_for_schedule(ingest_titles):
    assert ingest_titles("Iran blames Israel for airstrike") == 5


def test_edited_title_replaces_its_earlier_points(ingest_titles):
    ingest_titles("Iran blames Israel for airstrike")
    assert ingest_titles("Iran blames Israel for missile strike") == 10


def test_edit_that_removes_a_country_removes_the_points(ingest_titles):
    ingest_titles("Iran blames Israel for airstrike")
    assert ingest_titles("Iran says gas leak caused fire") == 0


def test_link_repeated_in_one_feed_counts_once(ingest_titles):
    assert ingest_titles("Iran blames Israel for airstrike", "Israel airstrike hits Iran") == 5
