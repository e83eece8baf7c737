from watchfloor.context import Context
from watchfloor.news.storage import delete_expired_items


def prune_news(context: Context) -> None:
    """Delete expired items in batches, so that each write transaction stays short."""
    while True:
        with context.database.begin_write() as session:
            if delete_expired_items(session, now=context.get_time()) == 0:
                return
