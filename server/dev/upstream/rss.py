from collections.abc import Sequence
from email.utils import format_datetime
from xml.etree.ElementTree import Element, SubElement, tostring

from dev.sample_data.item import SampleItem
from dev.sample_data.sources import SampleSource


def build_article_url(item: SampleItem, *, base_url: str) -> str:
    return f"{base_url}/articles/{item.source_id}/{item.slug}"


def render_feed(
    source: SampleSource, items: Sequence[SampleItem], *, base_url: str, limit: int | None = None
) -> bytes:
    """Render the items that belong to source as RSS 2.0. items is ordered oldest first."""
    rss = Element("rss", version="2.0")
    channel = _add_element(rss, "channel", title=source.name, link=base_url)
    for item in [item for item in reversed(items) if item.source_id == source.id][:limit]:
        _add_element(
            channel,
            "item",
            title=item.title,
            description=item.summary,
            link=build_article_url(item, base_url=base_url),
            pubDate=format_datetime(item.published_at),
        )
    document: bytes = tostring(rss, encoding="utf-8", xml_declaration=True)
    return document


def _add_element(parent: Element, tag: str, **child_texts: str) -> Element:
    element = SubElement(parent, tag)
    for child_tag, text in child_texts.items():
        SubElement(element, child_tag).text = text
    return element
