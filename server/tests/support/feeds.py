"""Builders of RSS documents. Values are inserted as markup, unescaped."""


def build_item(title="Talks resume", link="https://wire.example/a", **elements):
    children = {"title": title, "link": link, **elements}
    markup = "".join(f"<{tag}>{text}</{tag}>" for tag, text in children.items() if text is not None)
    return f"<item>{markup}</item>"


def build_rss(*items, prolog="", encoding="utf-8"):
    channel = f"<channel><title>Wire</title>{''.join(items)}</channel>"
    return f'{prolog}<rss version="2.0">{channel}</rss>'.encode(encoding)
