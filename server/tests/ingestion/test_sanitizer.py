import pytest

from watchfloor.ingestion.sanitizer import sanitize_summary, sanitize_title

EQUIVALENT_MARKUP = {
    "inline_tags": "<b>Talks</b> <a href='/x'>res</a>ume.",
    "line_break": "Talks<br/>resume.",
    "non_breaking_space": "Talks&nbsp;resume.",
    "reference_escaped_twice": "Talks&amp;#32;resume.",
    "script_and_style": "<style>p{}</style>Talks resume.<script>alert(1)</script>",
    "image_caption": "<figure><img alt='a>b'><figcaption>AP</figcaption></figure>Talks resume.",
    "continue_reading_link": "<p>Talks resume.</p> <a href='/x'>Continue reading...</a>",
    "related_headline_link": "<p>Talks resume.</p><ul><li><a href='/x'>War: live</a></li></ul>",
    "wordpress_footer": "<p>Talks resume.</p><p>The post <a>A</a> appeared first on <a>B</a>.</p>",
    "control_characters": "Talks\x00 \u202eresu\u200bme.",
    "empty_paragraph": "<p> </p><p>Talks resume.</p>",
}


@pytest.mark.parametrize("markup", EQUIVALENT_MARKUP.values(), ids=EQUIVALENT_MARKUP)
def test_markup_becomes_plain_text(markup):
    assert sanitize_summary(markup, is_html=True) == "Talks resume."


def test_standfirst_does_not_run_into_the_next_paragraph():
    markup = "<p>Envoys meet for a third day</p><p>Talks resume.</p>"

    assert sanitize_summary(markup, is_html=True) == "Envoys meet for a third day. Talks resume."


def test_title_that_is_only_a_link_keeps_its_text():
    assert sanitize_title("<a href='/x'>Talks resume</a>", is_html=True) == "Talks resume"


def test_plain_text_keeps_angle_brackets_and_ampersands():
    assert sanitize_title("<Aurora> at R&D dock", is_html=False) == "<Aurora> at R&D dock"


def test_long_summary_is_truncated_at_a_word():
    assert sanitize_summary("convoy " * 200, is_html=True) == "convoy " * 84 + "convoy…"


def test_long_title_without_spaces_is_truncated():
    assert sanitize_title("漢" * 400, is_html=False) == "漢" * 299 + "…"
