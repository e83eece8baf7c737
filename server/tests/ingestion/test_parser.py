import pytest

from tests.support.fakes import NOW
from tests.support.feeds import build_item, build_rss
from watchfloor.ingestion.parser import FeedError, parse_feed


def parse_entry(body, **options):
    (entry,) = parse_feed(body, now=NOW, **options)
    return entry


def parse_item(**elements):
    return parse_entry(build_rss(build_item(**elements)))


def test_atom_entry_uses_alternate_link_published_date_and_content():
    entry = parse_entry(b"""<feed xmlns="http://www.w3.org/2005/Atom"><entry>
        <title type="html">&lt;em&gt;Talks&lt;/em&gt; resume</title>
        <link rel="enclosure" href="https://wire.example/a.mp3"/>
        <link href="https://wire.example/a"/>
        <updated>2027-01-09T10:00:00Z</updated><published>2027-01-08T09:00:00Z</published>
        <content type="html">&lt;p&gt;In Doha.&lt;/p&gt;</content></entry></feed>""")

    assert (entry.title, entry.summary) == ("Talks resume", "In Doha.")
    assert entry.url == "https://wire.example/a"
    assert entry.published_at.isoformat() == "2027-01-08T09:00:00+00:00"


def test_rdf_item_uses_dublin_core_date():
    entry = parse_entry(b"""<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
        xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
        <item><title>Talks</title><link>https://wire.example/a</link>
        <dc:date>2027-01-08T09:00:00Z</dc:date></item></rdf:RDF>""")

    assert entry.published_at.isoformat() == "2027-01-08T09:00:00+00:00"


def test_date_inside_cdata_is_read():
    entry = parse_item(pubDate="\n<![CDATA[ Fri, 08 Jan 2027 09:00:00 GMT ]]>")

    assert entry.published_at.isoformat() == "2027-01-08T09:00:00+00:00"


@pytest.mark.parametrize(
    ("title", "encoding", "prolog"),
    [
        ("São Tomé", "utf-8-sig", ""),
        ("São Tomé", "utf-16", '<?xml version="1.0" encoding="UTF-16"?>'),
        ("São Tomé", "latin-1", '<?xml version="1.0" encoding="ISO-8859-1"?>'),
        ("São Tomé", "latin-1", ""),
        ("Переговоры", "cp1251", '<?xml version="1.0" encoding="windows-1251"?>'),
        ("São Tomé", "utf-8", '\n\n<?xml version="1.0"?>'),
    ],
    ids=["bom", "utf_16", "latin_1", "undeclared_latin_1", "windows_1251", "leading_blank_lines"],
)
def test_document_encoding_is_decoded(title, encoding, prolog):
    body = build_rss(build_item(title), prolog=prolog, encoding=encoding)

    assert parse_entry(body).title == title


def test_charset_from_content_type_is_used():
    body = build_rss(build_item("Переговоры"), encoding="cp1251")

    assert parse_entry(body, content_type="text/xml; charset=windows-1251").title == "Переговоры"


def test_feed_served_as_html_is_parsed():
    assert parse_entry(build_rss(build_item("Tomé")), content_type="text/html").title == "Tomé"


@pytest.mark.parametrize("separator", ["&", "&amp;"], ids=["bare", "escaped"])
def test_ampersand_in_link_is_kept(separator):
    entry = parse_item(link=f"https://wire.example/a?id=1{separator}region=2")

    assert entry.url == "https://wire.example/a?id=1&region=2"


def test_html_entity_that_xml_lacks_is_decoded():
    assert parse_item(title="Iran&rsquo;s reply").title == "Iran’s reply"


def test_invalid_character_reference_does_not_cost_the_feed():
    assert parse_item(title="Talks &#55357;&#xDE00;resume&#99999999999;").title == "Talks resume"


def test_relative_link_is_resolved_against_the_feed_url():
    entry = parse_entry(build_rss(build_item(link="/a")), base_url="https://wire.example/feed")

    assert entry.url == "https://wire.example/a"


def test_relative_link_is_resolved_against_the_site_link_without_a_feed_url():
    body = build_rss("<link>https://wire.example/</link>", build_item(link="/a"))

    assert parse_entry(body).url == "https://wire.example/a"


def test_permalink_guid_replaces_a_missing_link():
    assert parse_item(link=None, guid="https://wire.example/b").url == "https://wire.example/b"


def test_description_replaces_a_missing_title():
    assert parse_item(title=None, description="Talks resume").title == "Talks resume"


def test_unusable_items_are_skipped():
    body = build_rss(
        build_item(link="javascript:alert(1)"),
        build_item(link=None),
        build_item(link=None, guid="12345"),
        build_item(title=" ", link="https://wire.example/b"),
        build_item("Usable"),
    )

    assert parse_entry(body, base_url="https://wire.example/feed").title == "Usable"


def test_truncated_document_yields_its_complete_items():
    body = build_rss(build_item("First"), build_item("Second", "https://wire.example/b"))

    assert parse_entry(body[: body.index(b"/b<")]).title == "First"


def test_feed_without_items_is_valid():
    assert parse_feed(build_rss(), now=NOW) == []


@pytest.mark.parametrize("body", [b"", b"<html><body>Access denied</body></html>", b"{}", b"\xff"])
def test_other_document_is_refused(body):
    with pytest.raises(FeedError, match="not an RSS or Atom feed"):
        parse_feed(body, now=NOW)


def test_body_that_spells_a_path_is_not_opened(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(build_rss(build_item()))

    with pytest.raises(FeedError, match="not an RSS or Atom feed"):
        parse_feed(bytes(path), now=NOW)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
@pytest.mark.parametrize(
    "declarations",
    [
        '<!ENTITY b "x"><!ENTITY a "&b;&b;&b;">',
        f'\n<!ENTITY a "{"x" * 5000}">',
        '<!ENTITY a SYSTEM "missing.txt">',
    ],
    ids=["nested", "long", "external"],
)
def test_expanding_entity_is_refused(declarations, encoding):
    prolog = f'<?xml version="1.0" encoding="{encoding}"?>\n<!DOCTYPE rss [{declarations}]>'

    with pytest.raises(FeedError, match="XML entity"):
        parse_feed(build_rss(build_item("&a;" * 100), prolog=prolog, encoding=encoding), now=NOW)


def test_single_character_entity_is_allowed():
    prolog = '<!DOCTYPE rss [\n<!ENTITY eacute "&#233;">\n]>\n'

    assert parse_entry(build_rss(build_item("Lom&eacute;"), prolog=prolog)).title == "Lomé"


def test_too_many_entries_are_refused():
    with pytest.raises(FeedError, match="more than 2000 entries"):
        parse_feed(build_rss(*[build_item()] * 2001), now=NOW)
