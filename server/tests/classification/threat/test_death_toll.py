import pytest

from watchfloor.classification.threat.death_toll import find_death_tolls
from watchfloor.classification.tokens import tokenize_text


def find_death_counts(text):
    return [match.value.death_count for match in find_death_tolls(tokenize_text(text).words)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Blast kills at least 25", [25]),
        ("More than 1,400 people feared dead", [1400]),
        ("Death toll from the floods climbs to 2,000", [2000]),
        ("Death toll rises to 2,012", [2012]),
        ("Earthquake kills 1,950", [1950]),
        ("Seven soldiers killed", [7]),
        ("Twenty-two die in stampede", [20]),
        ("Dozens killed in raid", [24]),
        ("Bombing kills two dozen", [24]),
        ("Bombing kills 3, two dozen homes destroyed", [3]),
        ("Three hundred villagers killed", [300]),
        ("Death toll passes a thousand", [1000]),
        ("18 people, including three children, were killed", [18]),
        ("3 soldiers killed, dozens wounded", [3]),
        ("Four killed, thousands lose power", [4]),
        ("Gunmen killed 30, wounded 50", [30]),
    ],
)
def test_death_count_is_parsed(text, expected):
    assert find_death_counts(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Farmer, 45, killed in drone attack",
        "Shelling kills 80-year-old woman",
        "Former president dead at 93",
        "F-35 pilot killed",
        "The 2004 tsunami killed his parents",
        "50 injured as gunman is shot dead",
        "500 could die this winter",
        "Virus kills 300 cattle",
        "Virus kills two hundred cattle",
    ],
)
def test_other_number_is_not_a_death_count(text):
    assert find_death_counts(text) == []
