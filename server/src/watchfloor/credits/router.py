from functools import cache

from fastapi import APIRouter

from watchfloor.credits.schemas import Credit, CreditList
from watchfloor.features.catalog import load_catalog

router = APIRouter(tags=["sources"])


@router.get("/credits")
def list_credits() -> CreditList:
    """List by name the sources that the map catalog cites."""
    return _load_credits()


@cache
def _load_credits() -> CreditList:
    items = map(Credit.model_validate, load_catalog().credits.values())
    return CreditList(items=sorted(items, key=lambda credit: credit.name.casefold()))
