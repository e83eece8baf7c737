import json

import pytest

from dev.sample_data.report import build_sample_reply
from watchfloor.reports.reply import parse_reply


def build_items(titles):
    return [
        {"number": number, "title": title, "summary": ""}
        for number, title in enumerate(titles, start=1)
    ]


@pytest.mark.parametrize("titles", [["Talks resume"], ["Oman hosts talks", "Airstrike in Yemen"]])
def test_sample_reply_is_a_valid_report(titles):
    content = json.dumps(build_sample_reply(build_items(titles)))

    assert len(parse_reply(content, source_count=len(titles))) == 4


def test_sample_reply_leads_with_the_most_severe_item():
    reply = build_sample_reply(build_items(["Oman hosts talks", "Airstrike in Yemen"]))

    assert reply["summary"] == [
        "The most serious development: Airstrike in Yemen [2].",
        "Elsewhere: Oman hosts talks [1].",
    ]
