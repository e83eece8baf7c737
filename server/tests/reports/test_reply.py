import json

import pytest

from tests.reports.fake_model import REPLY
from watchfloor.reports.chat_client import GenerationError
from watchfloor.reports.reply import parse_reply


def test_sections_have_a_fixed_order():
    sections = parse_reply(json.dumps(REPLY, sort_keys=True), source_count=1)

    assert [section.kind for section in sections] == ["summary", "key_actors", "risks", "outlook"]


def test_citation_list_becomes_separate_citations():
    content = json.dumps(REPLY | {"summary": [" Talks\nresumed [1, 2,3]."]})

    assert parse_reply(content, source_count=3)[0].points == ["Talks resumed [1][2][3]."]


@pytest.mark.parametrize(
    ("reply", "expected_message"),
    [
        ({"summary": ["Talks resumed [1]."]}, "no key_actors section"),
        (REPLY | {"risks": []}, "at least 1 item"),
        (REPLY | {"risks": "Talks may fail [1]."}, "valid array"),
        (REPLY | {"risks": ["Talks may fail."]}, "cites no source"),
        (REPLY | {"risks": ["[1]"]}, "no text"),
        (REPLY | {"risks": ["Talks may fail [1, 4]."]}, "cites source 4; source_count is 3"),
        (REPLY | {"risks": ["Talks may fail [0]."]}, "cites source 0"),
    ],
)
def test_invalid_reply_is_rejected(reply, expected_message):
    with pytest.raises(GenerationError, match=expected_message):
        parse_reply(json.dumps(reply), source_count=3)
