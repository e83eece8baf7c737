from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import delete

from watchfloor.enums import Threat
from watchfloor.live.models import ResourceVersionRecord
from watchfloor.live.schemas import Resource
from watchfloor.news.models import NewsItemRecord
from watchfloor.tension.service import find_overview
from watchfloor.tension.tasks import refresh_tension


@pytest.fixture
def compute_overview(context):
    def compute_overview():
        refresh_tension(context)
        with context.database.begin_read() as session:
            return find_overview(session)

    return compute_overview


@pytest.fixture
def create_pair_items(create_item):
    def create_pair_items(count, threat=Threat.HIGH, **columns):
        for _ in range(count):
            create_item(countries=["IL", "IR"], threat=threat, **columns)

    return create_pair_items


def get_tension_version(database):
    with database.begin_read() as session:
        return session.get(ResourceVersionRecord, Resource.TENSION).version


def test_empty_database_gives_calm_tier_and_calibrating_pairs(compute_overview):
    overview = compute_overview()
    assert (overview.tier.level, overview.tier.label) == (1, "Calm")
    assert {(pair.score, pair.median_score, pair.trend) for pair in overview.pairs} == {
        (0, None, None)
    }


def test_item_that_names_one_country_scores_nothing(compute_overview, create_item):
    create_item(countries=["IR"], threat=Threat.HIGH)
    assert compute_overview().pairs[0].score == 0


def test_new_item_is_scored_after_ingestion(compute_overview, create_pair_items):
    compute_overview()
    create_pair_items(1)
    pair = compute_overview().pairs[0]
    assert (pair.pair_id, pair.score) == ("IR-IL", 5)


def test_item_leaves_score_after_seven_days(compute_overview, create_pair_items, clock):
    create_pair_items(1)
    clock.advance_time(days=7)
    score_at_seven_days = compute_overview().pairs[0].score
    clock.advance_time(seconds=1)
    assert (score_at_seven_days, compute_overview().pairs[0].score) == (5, 0)


def test_old_item_first_seen_today_changes_no_score(compute_overview, create_pair_items, clock):
    create_pair_items(
        3, Threat.CRITICAL, published_at=clock.now - timedelta(days=730), first_seen_at=clock.now
    )
    overview = compute_overview()
    assert (overview.pairs[0].score, overview.tier.level) == (0, 1)


def test_backlog_of_first_fetch_does_not_end_calibration(
    compute_overview, create_pair_items, clock
):
    for age_days in range(10):
        published_at = clock.now - timedelta(days=age_days)
        create_pair_items(1, published_at=published_at, first_seen_at=clock.now)
    assert compute_overview().pairs[0].median_score is None


def test_trend_is_change_in_seven_days(compute_overview, create_pair_items, clock):
    create_pair_items(1)
    clock.advance_time(days=7, minutes=1)
    create_pair_items(4)
    assert compute_overview().pairs[0].trend == 15


def test_copies_of_one_story_count_once_for_tier(compute_overview, create_item):
    for story_id in ["a", "a", "a", "b"]:
        create_item(threat=Threat.CRITICAL, story_id=story_id)
    tier = compute_overview().tier
    assert (tier.level, tier.reason.critical_story_count) == (1, 2)


def test_three_critical_stories_hold_tier_5_for_24_hours(compute_overview, create_item, clock):
    for _ in range(3):
        create_item(threat=Threat.CRITICAL)
    initial_level = compute_overview().tier.level
    clock.advance_time(hours=24, seconds=1)
    assert (initial_level, compute_overview().tier.level) == (5, 1)


def test_tier_keeps_previous_level_and_time_of_change(compute_overview, create_pair_items, clock):
    compute_overview()
    clock.advance_time(hours=1)
    create_pair_items(12)
    compute_overview()
    clock.advance_time(hours=5)
    tier = compute_overview().tier
    assert (tier.level, tier.previous_level) == (3, 1)
    assert clock.now - tier.changed_at == timedelta(hours=5)


def test_run_that_started_earlier_does_not_overwrite_later_result(compute_overview, clock):
    compute_overview()
    clock.advance_time(minutes=-1)
    assert compute_overview().updated_at - clock.now == timedelta(minutes=1)


def test_activity_counts_items_that_name_the_pentagon(compute_overview, create_item):
    create_item(title="Pentagon briefs reporters")
    create_item(summary="CENTCOM confirmed it.", threat=Threat.HIGH)
    create_item(title="Harvest begins", threat=Threat.HIGH)
    assert [point.value for point in compute_overview().activity[-2:]] == [None, 6]


def test_deleted_item_leaves_score(compute_overview, create_pair_items, database):
    create_pair_items(1)
    compute_overview()
    with database.begin_write() as session:
        session.execute(delete(NewsItemRecord))
    assert compute_overview().pairs[0].score == 0


def test_only_changed_values_are_announced(context, create_pair_items, clock):
    versions = []
    for item_count in (0, 0, 1):
        clock.advance_time(minutes=1)
        create_pair_items(item_count)
        refresh_tension(context)
        versions.append(get_tension_version(context.database))
    assert versions == [1, 1, 2]


def test_concurrent_first_runs_announce_once(context):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(refresh_tension, [context] * 4))
    assert get_tension_version(context.database) == 1
