from watchfloor.context import Context
from watchfloor.tension.service import recompute_overview


def refresh_tension(context: Context) -> None:
    """Run after ingestion, and periodically because items leave the scoring windows with age."""
    recompute_overview(context.database, now=context.get_time())
