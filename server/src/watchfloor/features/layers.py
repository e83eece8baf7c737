"""The catalog's map layers. Quakes are a live feed with a route of their own."""

from enum import StrEnum


class Layer(StrEnum):
    CONFLICT = "conflict"
    BASE = "base"
    CHOKEPOINT = "chokepoint"
    NUCLEAR = "nuclear"
    PIPELINE = "pipeline"
    CABLE = "cable"
    CYBER = "cyber"
    MOVEMENT = "movement"
    ENERGY = "energy"


FREE_LAYERS = frozenset({Layer.CONFLICT, Layer.BASE, Layer.CHOKEPOINT})
