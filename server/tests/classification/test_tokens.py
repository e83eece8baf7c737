import pytest

from watchfloor.classification.tokens import tokenize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("Türkiye and Łódź", "turkiye and lodz", id="accents"),
        pytest.param("Iran's navy, Iraq’s army", "iran navy iraq army", id="possessives"),
        pytest.param("'Sana'a' is 'safe'", "sanaa is safe", id="apostrophes"),
        pytest.param("U.S.-led air-strike", "us led air strike", id="hyphens"),
        pytest.param("Gen. Ito in St. Petersburg", "gen ito in st petersburg", id="abbreviations"),
        pytest.param("1,200 flee 6.1 quake", "1200 flee 6.1 quake", id="numbers"),
        pytest.param("Live: talks end. Why?", "live . talks end . why .", id="sentences"),
        pytest.param("Farmer, 45, killed", "farmer killed", id="age"),
        pytest.param("“Air\u00adstrike”—report…", "airstrike report . . .", id="typography"),
        pytest.param("", "", id="empty"),
    ],
)
def test_words_are_normalized(text, expected):
    assert " ".join(tokenize_text(text).words) == expected


def test_spellings_keep_the_letter_case():
    assert tokenize_text("U.S. tells us").spellings == ("US", "tells", "us")
