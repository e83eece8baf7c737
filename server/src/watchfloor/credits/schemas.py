from pydantic import HttpUrl

from watchfloor.api.schemas import ApiSchema


class Credit(ApiSchema):
    name: str
    licence: str
    url: HttpUrl


class CreditList(ApiSchema):
    items: list[Credit]
