from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest

from tests.support.fakes import NOW
from tests.support.feeds import build_item, build_rss
from watchfloor.context import Context
from watchfloor.ingestion.parser import parse_feed
from watchfloor.ingestion.store import IngestionTransaction, begin_ingestion
from watchfloor.ingestion.story_assignment import StoryAssigner

HEADLINE = "Airstrike hits fuel depot in Port Sudan"


def build_entries(path, title=HEADLINE):
    body = build_rss(build_item(title, f"https://wire.example/{path}"))
    return {"wire": parse_feed(body, now=NOW)}


def store_entries(database, story_assigner, entries):
    """Store entries as the worker process that owns story_assigner."""
    with database.begin_write() as session:
        return IngestionTransaction(session, story_assigner, NOW).store_entries(entries)


def test_tracking_parameters_and_fragments_do_not_duplicate_an_item(poll_feed, list_field):
    paths = ["/a?id=7&amp;utm_source=x", "/a?id=7#top", "/a?id=8"]

    poll_feed(*(build_item(link=f"https://wire.example{path}") for path in paths))

    assert list_field("url") == [
        "https://wire.example/a?id=7&utm_source=x",
        "https://wire.example/a?id=8",
    ]


def test_move_to_https_adds_no_item(poll_feed, list_field):
    for scheme in ("http", "https"):
        poll_feed(*(build_item(link=f"{scheme}://wire.example/{index}") for index in range(20)))

    assert len(list_field("id")) == 20


@pytest.mark.parametrize("date", ["Sun, 09 Jan 2028 09:00:00 GMT", "hier soir", None])
def test_bad_date_becomes_the_time_first_seen(poll_feed, list_field, date):
    poll_feed(build_item(pubDate=date))
    poll_feed(build_item(pubDate=date))

    assert list_field("publishedAt") == ["2027-01-09T12:02:00Z"]


def test_redated_item_keeps_its_first_date(poll_feed, list_field):
    poll_feed(build_item(pubDate="2027-01-09T08:00:00Z"))
    poll_feed(build_item(pubDate="2027-01-09T12:00:00Z"))

    assert list_field("publishedAt") == ["2027-01-09T08:00:00Z"]


def test_entities_inside_cdata_are_decoded_before_classification(poll_feed, list_field):
    poll_feed(build_item("<![CDATA[C&#244;te d&#39;Ivoire votes]]>"))

    assert list_field("title") == ["Côte d'Ivoire votes"]
    assert list_field("countries") == [["CI"]]


def test_item_older_than_retention_is_not_stored(poll_feed, list_field):
    poll_feed(build_item(pubDate="2025-01-09T08:00:00Z"))

    assert list_field("id") == []


def test_item_that_leaves_its_feed_is_kept(poll_feed, list_field):
    poll_feed(build_item())
    poll_feed()

    assert list_field("title") == ["Talks resume"]


def test_edited_title_reclassifies_the_item_and_keeps_its_story(poll_feed, list_field):
    poll_feed(build_item("Blast heard in Beirut"))
    story_ids = list_field("storyId")

    poll_feed(build_item("Beirut bombing kills 70"))

    assert list_field("title") == ["Beirut bombing kills 70"]
    assert list_field("threat") == ["critical"]
    assert list_field("storyId") == story_ids


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [("q=mali", 0), ("country=ML", 0), ("q=kenya", 1), ("country=KE", 1), ("country=SD", 1)],
)
def test_edited_title_updates_the_indexes(poll_feed, client, query, expected_count):
    poll_feed(build_item("Sudan and Mali hold talks"))
    poll_feed(build_item("Sudan and Kenya hold talks"))

    assert len(client.get(f"/news?{query}").json()["items"]) == expected_count


def test_another_source_cannot_edit_an_item(poll_feed, list_field):
    poll_feed(build_item("Original"))
    poll_feed(build_item("Reworded"), source_id="radio")

    assert list_field("title") == ["Original"]


def test_six_publishers_of_one_event_form_one_story(poll_feed, list_field):
    for source_id in "abcdef":
        poll_feed(build_item(HEADLINE, f"https://{source_id}.example/1"), source_id=source_id)

    assert list_field("sourceCount") == [6] * 6


def test_item_joins_its_story_after_a_restart(poll_feed, list_field, settings, dependencies):
    poll_feed(build_item(HEADLINE))
    restarted_context = Context(settings, dependencies)

    with closing(restarted_context.database):
        poll_feed(build_item(HEADLINE, "https://wire.example/b"), worker_context=restarted_context)

    assert list_field("storyId") == [list_field("id")[-1]] * 2


def test_item_joins_a_story_that_another_worker_began(database, create_source, list_field):
    create_source()
    first_worker, second_worker = StoryAssigner(), StoryAssigner()

    store_entries(database, first_worker, build_entries("a", "Chile holds an election"))
    store_entries(database, second_worker, build_entries("b"))
    store_entries(database, first_worker, build_entries("c"))

    _, second_id, first_id = list_field("id")
    assert list_field("storyId") == [second_id, second_id, first_id]


def test_concurrent_workers_store_an_item_once(database, create_source):
    create_source()

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(store_entries, database, StoryAssigner(), build_entries("a"))
            for _ in range(4)
        ]

    assert sorted(len(future.result().added_items) for future in futures) == [0, 0, 0, 1]


def test_rolled_back_item_begins_no_story(database, create_source, list_field):
    create_source()
    with begin_ingestion(database, now=NOW) as transaction:
        transaction.store_entries(build_entries("a"))
        transaction.session.rollback()

    with begin_ingestion(database, now=NOW) as transaction:
        transaction.store_entries(build_entries("b"))

    assert list_field("url") == ["https://wire.example/b"]
    assert list_field("storyId") == list_field("id")
