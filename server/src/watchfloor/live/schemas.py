from enum import StrEnum

from watchfloor.api.schemas import ApiSchema


class Resource(StrEnum):
    NEWS = "news"
    QUAKES = "quakes"
    FEATURES = "features"
    TENSION = "tension"
    STREAMS = "streams"
    REPORTS = "reports"


class LiveMessage(ApiSchema):
    """Names the resources that changed. The client fetches them over HTTP."""

    resources: list[Resource]
