import signal
import subprocess
import sys

from tests.support.feeds import build_item
from watchfloor.sources.models import SourceRecord

# Polls one feed, and sends itself SIGKILL between inserting the item and committing it.
CRASHING_WORKER = """
import signal, sys
from dataclasses import replace
from sqlalchemy import event
from tests.support.fakes import FakeClock, FakeNetwork
from tests.support.feeds import build_item, build_rss
from watchfloor.context import Context
from watchfloor.dependencies import create_dependencies
from watchfloor.ingestion.tasks import poll_sources
from watchfloor.news.models import NewsItemRecord
from watchfloor.settings import Settings

network = FakeNetwork()
network.set_response("https://wire.example/feed", build_rss(build_item()), headers={"ETag": "1"})
settings = Settings(database_url=sys.argv[1])
fakes = {"clock": FakeClock(), "fetcher": network.create_fetcher()}
event.listen(NewsItemRecord, "after_insert", lambda *_: signal.raise_signal(signal.SIGKILL))
poll_sources(Context(settings, replace(create_dependencies(settings), **fakes)))
"""


def test_item_is_stored_once_after_sigkill_during_ingestion(
    create_source, database, database_url, poll_feed, list_field, pytestconfig
):
    create_source()
    worker = subprocess.run(
        [sys.executable, "-c", CRASHING_WORKER, database_url], cwd=pytestconfig.rootpath
    )
    assert worker.returncode == -signal.SIGKILL
    with database.begin_read() as session:
        assert session.get(SourceRecord, "wire").etag is None

    poll_feed(build_item())

    assert list_field("title") == ["Talks resume"]
