import asyncio
import threading
from unittest.mock import Mock

from fastapi import Request

from watchfloor.api.response_cache import ResponseCache
from watchfloor.live.schemas import Resource
from watchfloor.live.service import VersionReader
from watchfloor.news.schemas import NewsPage

EMPTY_PAGE = NewsPage(items=[], next_cursor=None)


async def send_concurrent_requests(database, keys, load_body):
    cache = ResponseCache(database, VersionReader(database))
    request = Request({"type": "http", "headers": []})
    responses = await asyncio.gather(
        *(
            cache.get_response(request, resource=Resource.NEWS, key=key, load_body=load_body)
            for key in keys
        )
    )
    return [response.status_code for response in responses]


def test_concurrent_requests_for_one_key_load_it_once(database):
    load_body = Mock(return_value=EMPTY_PAGE)

    asyncio.run(send_concurrent_requests(database, ["page"] * 20, load_body))

    assert load_body.call_count == 1


def test_loading_one_key_does_not_block_another(database):
    barrier = threading.Barrier(2, timeout=30)

    def load_body(_session):
        barrier.wait()
        return EMPTY_PAGE

    status_codes = asyncio.run(send_concurrent_requests(database, ["movements", "page"], load_body))

    assert status_codes == [200, 200]
