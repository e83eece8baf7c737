from urllib.parse import quote, urlencode

import pytest
from hypothesis import given
from hypothesis import strategies as st

from watchfloor.ingestion.urls import canonicalize_url, compute_item_id, resolve_http_url

urls = st.builds(
    lambda path, query: f"https://wire.example/{quote(path)}?{urlencode(query)}",
    st.text(max_size=20),
    st.dictionaries(st.text("abc=&é ", max_size=4), st.text(max_size=6), max_size=3),
)


@pytest.mark.parametrize(
    "url",
    [
        "http://wire.example/a?id=7&page=2",
        "https://WIRE.example:443/a?page=2&id=7",
        "https://wire.example/%61?id=7&page=2#top",
        "https://wire.example/a?utm_source=x&id=7&at_medium=RSS&page=2&CMP=share&ref=rss",
    ],
)
def test_equivalent_url_has_the_same_canonical_form(url):
    assert canonicalize_url(url) == "//wire.example/a?id=7&page=2"


def test_generic_parameter_that_selects_content_is_kept():
    assert canonicalize_url("https://wire.example/a?source=12") == "//wire.example/a?source=12"


def test_percent_encoded_bytes_outside_utf8_stay_distinct():
    assert canonicalize_url("https://wire.example/%E9?q=%E8") == "//wire.example/%E9?q=%E8"


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", "ftp://wire.example/a", "/a", "https://", "http://[", ""]
)
def test_other_links_are_not_http_urls(url):
    assert resolve_http_url(url, base_url="") is None


@given(urls)
def test_canonicalisation_is_idempotent(url):
    assert canonicalize_url(f"https:{canonicalize_url(url)}") == canonicalize_url(url)


@given(urls, st.text(max_size=10))
def test_id_ignores_scheme_tracking_and_fragment(url, text):
    decorated_url = f"{url.replace('https', 'http', 1)}&utm_term={quote(text)}#{quote(text)}"

    assert compute_item_id(decorated_url) == compute_item_id(url)


@given(urls, st.sets(st.text(max_size=6), min_size=2, max_size=2))
def test_id_depends_on_content_parameter(url, values):
    assert len({compute_item_id(f"{url}&id={quote(value)}") for value in values}) == 2
