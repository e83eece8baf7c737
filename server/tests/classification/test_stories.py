from datetime import UTC, datetime, timedelta

import pytest

from watchfloor.classification.stories import StoryIndex

START = datetime(2026, 3, 1, tzinfo=UTC)
TITLE = "Drone attack kills 3 in Kharkiv"


def assign_story(index, item_id, title=TITLE, hour=0):
    published_at = START + timedelta(hours=hour)
    return index.assign_story(item_id=item_id, title=title, summary="", published_at=published_at)


def assign_stories(*titles):
    index = StoryIndex()
    return [assign_story(index, str(number), title) for number, title in enumerate(titles)]


def test_six_publishers_reporting_one_strike_share_a_story():
    story_ids = assign_stories(
        "Russian missile strike on Odesa port kills 12",
        "At least 12 killed as Russian missiles hit Odesa",
        "Odesa port hit by deadly missile strike, Ukraine says",
        "Twelve dead after Russia strikes Ukraine's Odesa port",
        "Death toll rises to 14 in Odesa missile attack",
        "Ukraine: missile attack on Black Sea port of Odesa leaves 14 dead",
    )
    assert story_ids == ["0"] * 6


def test_unrelated_events_in_one_city_are_separate_stories():
    assert assign_stories(TITLE, "Kharkiv opens underground school for pupils") == ["0", "1"]


def test_same_wording_in_distant_cities_gives_separate_stories():
    assert assign_stories(TITLE, "Drone attack kills 3 in Kherson") == ["0", "1"]


def test_same_wording_in_different_countries_gives_separate_stories():
    story_ids = assign_stories("Flash floods kill 30 in Peru", "Flash floods kill 30 in Nepal")
    assert story_ids == ["0", "1"]


def test_country_level_report_does_not_link_two_cities():
    story_ids = assign_stories(
        TITLE, "Drone attack kills 3 in Ukraine", "Drone attack kills 3 in Kherson"
    )
    assert story_ids == ["0", "0", "2"]


def test_titles_without_content_words_are_separate_stories():
    assert assign_stories("", "What we know", "What we know") == ["0", "1", "2"]


@pytest.mark.parametrize(("hour", "expected"), [(48, "a"), (49, "b"), (-48, "a"), (-49, "b")])
def test_window_is_48_hours_in_either_direction(hour, expected):
    index = StoryIndex()
    assign_story(index, "a")
    assert assign_story(index, "b", hour=hour) == expected


def test_later_items_do_not_extend_the_window():
    index = StoryIndex()
    assert [assign_story(index, str(hour), hour=hour) for hour in (0, 40, 80)] == ["0", "0", "80"]


def test_new_item_joins_a_restored_story():
    index = StoryIndex()
    index.restore_item(item_id="a", story_id="stored", title=TITLE, summary="", published_at=START)
    assert assign_story(index, "b") == "stored"


def test_indexed_item_keeps_its_story_id():
    index = StoryIndex()
    assign_story(index, "a")
    assign_story(index, "b")
    assert assign_story(index, "b", "Peru elects president") == "a"


def test_index_retains_only_the_last_96_hours():
    index = StoryIndex()
    for hour in range(400):
        assign_story(index, str(hour), f"{hour:05}", hour=hour)
    assert len(index) == 97
