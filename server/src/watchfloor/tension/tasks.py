from watchfloor.context import Context
from watchfloor.tension.coverage import load_coverage
from watchfloor.tension.indexing import index_new_items
from watchfloor.tension.overview import build_overview
from watchfloor.tension.service import store_overview


def refresh_tension(context: Context) -> None:
    """Recompute unconditionally, since items leave the scoring windows as time passes."""
    index_new_items(context.database)
    _recompute_overview(context)


def score_new_items(context: Context) -> None:
    """Run after ingestion. Most batches affect no score and skip the recomputation."""
    if index_new_items(context.database):
        _recompute_overview(context)


def _recompute_overview(context: Context) -> None:
    now = context.get_time()
    with context.database.begin_read() as session:
        coverage = load_coverage(session, now=now)
    overview = build_overview(coverage, now=now)
    with context.database.begin_write() as session:
        store_overview(session, overview)
