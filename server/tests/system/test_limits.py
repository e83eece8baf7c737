"""Each limit refuses input that would exhaust a process whose address space is capped."""

import http.client
import itertools
import json
import resource
import sys
import zlib
from contextlib import closing
from pathlib import Path

import pytest

from dev.config import ADMIN_TOKEN
from tests.support.feeds import build_item, build_rss
from tests.system.services import consume_tasks
from tests.system.upstream import MODEL_PATH, Response
from watchfloor.broker import create_celery_client, get_task_name
from watchfloor.enums import Region
from watchfloor.ingestion.tasks import poll_sources
from watchfloor.reports.tasks import generate_reports
from watchfloor.sources.service import list_enabled_sources

MEGABYTE = 1024 * 1024
HEADROOM_BYTES = 256 * MEGABYTE

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="requires prlimit")


def limit_address_space(process):
    page_count = int(Path(f"/proc/{process.pid}/statm").read_text().split()[0])
    max_bytes = page_count * resource.getpagesize() + HEADROOM_BYTES
    resource.prlimit(process.pid, resource.RLIMIT_AS, (max_bytes, max_bytes))


def build_gzip_bomb():
    """Return about 1 MB that expands to 1 GB. A full flush makes a deflate block repeatable."""
    compressor = zlib.compressobj(wbits=zlib.MAX_WBITS | 16)
    first_block, next_block = (
        compressor.compress(bytes(MEGABYTE)) + compressor.flush(zlib.Z_FULL_FLUSH) for _ in range(2)
    )
    return Response([first_block + next_block * 1023], headers={"Content-Encoding": "gzip"})


def build_entity_feed(declarations, title):
    return Response([build_rss(build_item(title), prolog=f"<!DOCTYPE rss [\n{declarations}\n]>")])


def send_partial_body(http_client, path, *, sent_bytes, token=ADMIN_TOKEN):
    """Declare a 1 GB upload, send only sent_bytes of it, and return the status and the message."""
    headers = {
        "Authorization": f"Bearer {token}",
        "Content-Length": str(1024 * MEGABYTE),
        "Content-Type": "multipart/form-data; boundary=b",
    }
    part_header = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    url = http_client.base_url
    with closing(http.client.HTTPConnection(url.host, url.port, timeout=60)) as connection:
        connection.request("PUT", path, part_header.ljust(sent_bytes)[:sent_bytes], headers)
        response = connection.getresponse()
        return response.status, json.load(response)["message"]


@pytest.fixture
def http_client(start_api):
    process, http_client = start_api()
    limit_address_space(process)
    return http_client


@pytest.fixture
def run_task(start_process, settings):
    limit_address_space(start_process(consume_tasks))
    return lambda task: create_celery_client(settings.broker_url).send_task(get_task_name(task))


def test_worker_refuses_each_oversized_feed_and_stores_the_valid_one(
    run_task, upstream, create_source, publish_feed, list_titles, wait_until, database
):
    nested_entities = '<!ENTITY e0 "lol">' + "".join(
        f'\n<!ENTITY e{depth + 1} "{f"&e{depth};" * 10}">' for depth in range(9)
    )
    responses = {
        "endless": Response(itertools.repeat(bytes(MEGABYTE))),
        "gzip": build_gzip_bomb(),
        "long-entity": build_entity_feed(f'<!ENTITY e "{"x" * 100_000}">', "&e;" * 10_000),
        "many-items": Response([build_rss("<item/>" * 500_000)]),
        "nested-entity": build_entity_feed(nested_entities, "&e9;"),
        "redirect": Response(status_code=302, headers={"Location": "/redirect"}),
    }
    for source_id, response in responses.items():
        upstream.responses[f"/{source_id}"] = response
        create_source(source_id)
    publish_feed("Talks resume")

    def get_errors():
        with database.begin_read() as session:
            sources = list_enabled_sources(session)
            return {source.id: source.last_error for source in sources if source.last_error}

    run_task(poll_sources)

    wait_until(lambda: len(get_errors()) + len(list_titles()) == 7)
    assert get_errors() == {
        "endless": "response body exceeds 5242880 bytes",
        "gzip": "response body exceeds 5242880 bytes",
        "long-entity": "document declares an XML entity that is nested, external or too long",
        "many-items": "document has more than 2000 entries",
        "nested-entity": "document declares an XML entity that is nested, external or too long",
        "redirect": "request exceeded 5 redirects",
    }


def test_worker_refuses_an_oversized_model_reply(
    run_task, upstream, pro_client, create_item, wait_for_log, log_path
):
    upstream.responses[MODEL_PATH] = build_gzip_bomb()
    create_item(region=Region.ASIA)
    pro_client.post("/reports", json={"region": "asia"})

    run_task(generate_reports)

    wait_for_log("report_failed")
    assert "response body exceeds 5242880 bytes" in log_path.read_text()


def test_api_refuses_a_request_without_reading_the_rest_of_its_body(http_client):
    assert [
        send_partial_body(http_client, "/alerts/token", sent_bytes=64 * 1024 + 1),
        send_partial_body(http_client, "/admin/sources", sent_bytes=20 * MEGABYTE + 1),
        send_partial_body(http_client, "/admin/sources", sent_bytes=0, token="wrong"),
    ] == [
        (413, "request body exceeds 65536 bytes"),
        (413, "request body exceeds 20971520 bytes"),
        (401, "the Authorization header must hold ADMIN_TOKEN as a bearer token"),
    ]


@pytest.mark.parametrize("setting_overrides", [{"rate_limit_per_minute": 3}])
def test_api_names_each_query_limit_and_the_rate_limit(http_client):
    queries = [{"limit": 10**9}, {"q": "x" * 201}, {"keyword": ["port"] * 51}, {}]

    responses = [http_client.get("/news", params=query) for query in queries]

    assert [(response.status_code, response.json()["message"]) for response in responses] == [
        (422, "query.limit: Input should be less than or equal to 300"),
        (422, "query.q: String should have at most 200 characters"),
        (422, "query: Value error, country and keyword have 51 entries; the maximum is 50"),
        (429, "the limit is 3 requests a minute for each install"),
    ]
