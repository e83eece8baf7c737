import pytest

from watchfloor.features.movement_detection import detect_movement


@pytest.mark.parametrize(
    "title",
    [
        "US Navy deploys carrier strike group to the Arabian Sea",
        "Poland deploys armoured brigade near Bialystok",
        "Denmark sends 200 more soldiers to Greenland",
        "Russian warships arrive in Havana",
        "U.S. sends F-35s to Puerto Rico",
        "Carrier heads for Red Sea",
    ],
)
def test_deployment_is_detected(title):
    assert detect_movement(title) == "deployment"


@pytest.mark.parametrize(
    "title",
    [
        "NATO begins air defence exercise in the Baltic Sea",
        "China holds live-fire drills off Fujian",
        "Joint naval drills kick off in the Gulf of Oman",
    ],
)
def test_exercise_is_detected(title):
    assert detect_movement(title) == "exercise"


@pytest.mark.parametrize(
    "title",
    [
        "Carrier could head for Red Sea",
        "France may send troops to Odesa",
        "Germany weighs sending tanks to Lithuania",
        "Italy rules out sending troops to Ukraine",
        "Iran threatens to hold naval drills in Hormuz",
        "Is Russia sending warships to Cuba?",
    ],
)
def test_speculation_is_not_a_movement(title):
    assert detect_movement(title) is None


@pytest.mark.parametrize(
    "title",
    [
        "Romania starts drilling at Black Sea gas field",
        "Bank deploys new payment system in Kenya",
        "Tokyo schools hold earthquake drill",
        "Pilots told to exercise caution over Venezuela",
        "Bulk carrier arrives in Odesa",
    ],
)
def test_civil_sense_is_not_a_movement(title):
    assert detect_movement(title) is None
