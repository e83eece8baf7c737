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
    # The catalog has one entry for each scope in which a source was used.
    credits_by_name = {credit.name: credit for credit in load_catalog().credits.values()}
    items = map(Credit.model_validate, credits_by_name.values())
    return CreditList(items=sorted(items, key=lambda credit: credit.name.casefold()))
