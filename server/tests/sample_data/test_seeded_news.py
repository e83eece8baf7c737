"""The sample news after the real parser, classifiers and scorer."""

from contextlib import closing
from datetime import UTC, datetime, timedelta

import pytest

from dev.config import DevConfig, create_dev_context
from dev.seed import prepare_database
from watchfloor.enums import Region, Threat
from watchfloor.news.schemas import NewsQuery
from watchfloor.news.service import list_news
from watchfloor.tension.coverage import load_coverage
from watchfloor.tension.overview import build_overview
from watchfloor.tension.service import find_overview


@pytest.fixture(scope="module", params=[(0, 1), (23, 59)], ids=["start_of_day", "end_of_day"])
def started_at(request):
    return datetime(2027, 1, 9, *request.param, tzinfo=UTC)


@pytest.fixture(scope="module")
def session(started_at, tmp_path_factory):
    config = DevConfig(
        host="127.0.0.1",
        port=0,
        data_directory=tmp_path_factory.mktemp("sample"),
        is_live=False,
        has_ticker=False,
        started_at=started_at,
    )
    prepare_database(config)
    with closing(create_dev_context(config).database) as database, database.begin_read() as session:
        yield session


@pytest.fixture
def newest_items(session):
    return list_news(session, NewsQuery(limit=78)).items


@pytest.mark.parametrize("elapsed_hours", [0, 12])
def test_iran_israel_scores_82_and_sets_tier_4(session, started_at, elapsed_hours):
    now = started_at + timedelta(hours=elapsed_hours)
    overview = build_overview(load_coverage(session, now=now), now=now)
    top_pair = overview.pairs[0]
    assert (top_pair.pair_id, top_pair.score, overview.tier.level) == ("IR-IL", 82, 4)


def test_tier_rose_from_3_five_hours_before_start(session, started_at):
    tier = find_overview(session).tier
    assert (tier.previous_level, started_at - tier.changed_at) == (3, timedelta(hours=5))


def test_last_24_hours_have_two_critical_stories(session):
    assert find_overview(session).tier.reason.critical_story_count == 2


def test_pairs_cover_every_level(session):
    assert {pair.level for pair in find_overview(session).pairs} == {1, 2, 3, 4}


def test_activity_two_days_before_start_is_an_anomaly(session):
    assert find_overview(session).activity[-3].anomaly is True


def test_newest_story_has_six_publishers(newest_items):
    assert (newest_items[0].threat, newest_items[0].source_count) == ("critical", 6)


def test_newest_items_cover_every_region(newest_items):
    assert {item.region for item in newest_items} == {*Region, None}


def test_newest_items_cover_every_threat(newest_items):
    assert {item.threat for item in newest_items} == set(Threat)
