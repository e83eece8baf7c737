"""From a feed document, through the real classifier and tasks, to the sender."""

import pytest

from tests.support.feeds import build_item, build_rss
from watchfloor.alerts.models import AlertRecord
from watchfloor.alerts.tasks import queue_alerts, send_pushes
from watchfloor.context import Context
from watchfloor.ingestion.tasks import poll_sources

TITLE = "Missile strike hits Odesa port"


@pytest.fixture
def ingest_feed(context, clock, network, create_source, task_queue):
    def ingest_feed(*items, source_id="wire", worker_context=context):
        source = create_source(source_id, last_success_at=clock.now)
        network.set_response(source.url, build_rss(*items))
        clock.advance_time(minutes=2)
        poll_sources(worker_context)
        task_queue.run_tasks(worker_context)

    return ingest_feed


def test_push_has_threat_region_and_headline(register_install, ingest_feed, sender):
    register_install()
    ingest_feed(build_item("Airstrike hits depot in Yemen"))
    assert [(message.title, message.body) for message in sender.messages] == [
        ("High · Middle East", "Airstrike hits depot in Yemen")
    ]


def test_six_publishers_of_one_event_cause_one_push(register_install, ingest_feed, sender, client):
    headers = register_install()
    for source_id in "abcdef":
        ingest_feed(build_item(TITLE, f"https://{source_id}.example/1"), source_id=source_id)
    alerts = client.get("/alerts/history", headers=headers).json()["alerts"]
    assert sender.tokens == ["aa"]
    assert [alert["item"]["sourceCount"] for alert in alerts] == [6]


def test_title_edited_to_critical_is_pushed_once(register_install, ingest_feed, sender):
    register_install(threshold="critical")
    for title in ["Blast heard in Beirut", "Beirut bombing kills 70", "Beirut bombing kills 85"]:
        ingest_feed(build_item(title))
    assert [message.body for message in sender.messages] == ["Beirut bombing kills 70"]


def test_url_pushed_as_high_is_not_pushed_again_as_critical(register_install, ingest_feed, sender):
    register_install("aa", threshold="all")
    register_install("cc", threshold="critical")
    ingest_feed(build_item("Airstrike hits Odesa port"))
    ingest_feed(build_item(TITLE))
    assert sender.tokens == ["aa", "cc"]


@pytest.mark.parametrize("date", ["Thu, 09 Jan 2025 12:00:00 GMT", "Sat, 09 Jan 2027 09:00:00 GMT"])
def test_old_item_first_fetched_today_is_not_pushed(register_install, ingest_feed, sender, date):
    register_install()
    ingest_feed(build_item(TITLE, pubDate=date))
    assert sender.tokens == []


def test_redated_item_is_not_pushed_again_after_restart(
    register_install, ingest_feed, sender, clock, settings, dependencies
):
    register_install()
    ingest_feed(build_item(TITLE, pubDate="Sat, 09 Jan 2027 12:00:00 GMT"))
    clock.advance_time(hours=5)
    restarted_context = Context(settings, dependencies)
    redated_item = build_item(TITLE, pubDate="Sat, 09 Jan 2027 17:00:00 GMT")
    ingest_feed(redated_item, worker_context=restarted_context)
    restarted_context.database.close()
    assert sender.tokens == ["aa"]


def test_item_of_first_fetch_is_not_pushed_even_when_reworded(
    register_install, ingest_feed, sender, create_source
):
    register_install()
    create_source(last_success_at=None)
    ingest_feed(build_item(TITLE))
    ingest_feed(build_item("Missile strike hits the port of Odesa"))
    assert sender.tokens == []


def test_alert_survives_crash_between_storing_and_queuing(
    register_install, create_source, network, context, clock, sender, list_values
):
    register_install()
    network.set_response(create_source(last_success_at=clock.now).url, build_rss(build_item(TITLE)))
    poll_sources(context)
    assert list_values(AlertRecord.queued_at) == [None]

    queue_alerts(context)
    send_pushes(context)

    assert sender.tokens == ["aa"]
