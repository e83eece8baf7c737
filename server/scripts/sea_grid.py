"""A raster of the oceans, and shortest paths through it. Longitudes may run past ±180."""

import heapq
import math
from collections.abc import Iterable

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from watchfloor.features.geometry import Coordinates

CELL_DEGREES = 0.1
COLUMN_COUNT = round(360 / CELL_DEGREES)
ROW_COUNT = round(180 / CELL_DEGREES)
MAX_CLEARANCE = 12
# The cost of a cell by its clearance. Land is passable so that a landing up an inlet is reachable.
LAND_COST = 60.0
CELL_COSTS = [
    LAND_COST,
    *(1 + 1.5 * (1 - clearance / MAX_CLEARANCE) ** 2 for clearance in range(1, MAX_CLEARANCE + 1)),
]
# Land repels a position within REPULSION_RANGE cells, more strongly the closer it is.
REPULSION_RANGE = 4
REPULSION_DEGREES = 0.006
# Above 1, A* visits far fewer cells and returns a slightly longer path.
HEURISTIC_WEIGHT = 1.2
STEPS = [(dx, dy) for dx in (-1, 0, 1) for dy in (-1, 0, 1) if dx or dy]

# Corridors that count as water: straits narrower than a cell, and the overland crossing of Egypt.
PASSAGES = {
    "egypt": [(32.3, 31.4), (32.35, 30.45), (32.55, 29.95), (32.5, 29.6)],
    "dardanelles": [(26.1, 40.0), (26.4, 40.15), (26.8, 40.47)],
    "singapore": [(103.4, 1.2), (103.8, 1.18), (104.4, 1.28)],
}

Cell = tuple[int, int]


class SeaGrid:
    def __init__(self, land: Iterable[BaseGeometry]) -> None:
        corridors = [shapely.LineString(line).buffer(CELL_DEGREES) for line in PASSAGES.values()]
        self._clearances = _compute_clearances(
            ~_rasterize_geometries(land) | _rasterize_geometries(corridors)
        )
        potential = np.maximum(REPULSION_RANGE - self._clearances, 0) ** 2
        self._repulsions = -REPULSION_DEGREES * np.stack(np.gradient(potential), axis=-1)

    def get_repulsions(self, positions: Coordinates) -> Coordinates:
        """Return a displacement away from nearby land for each position."""
        columns, rows = _convert_to_cells(positions).T
        repulsions: Coordinates = self._repulsions[columns % COLUMN_COUNT, rows]
        return repulsions

    def get_clearances(self, positions: Coordinates) -> NDArray[np.int64]:
        """Return each position's distance from land in cells: 0 on land, MAX_CLEARANCE at most."""
        columns, rows = _convert_to_cells(positions).T
        clearances: NDArray[np.int64] = self._clearances[columns % COLUMN_COUNT, rows]
        return clearances

    def find_path(self, start: Coordinates, end: Coordinates) -> Coordinates:
        """Search with A* for a short path that keeps off the coast."""
        start_cell, end_cell = map(tuple, _convert_to_cells(np.array([start, end])).tolist())
        x_scale = math.cos(math.radians((start[1] + end[1]) / 2))
        costs: dict[Cell, float] = {start_cell: 0}
        parents: dict[Cell, Cell] = {}
        queue = [(0.0, start_cell, start_cell)]
        while end_cell not in parents:
            _, cell, parent = heapq.heappop(queue)
            if cell in parents:
                continue
            parents[cell] = parent
            for dx, dy in STEPS:
                x, y = neighbour = (cell[0] + dx, cell[1] + dy)
                cell_cost = CELL_COSTS[self._clearances.item(x % COLUMN_COUNT, y)]
                cost = costs[cell] + math.hypot(dx * x_scale, dy) * cell_cost
                if cost < costs.get(neighbour, math.inf):
                    costs[neighbour] = cost
                    distance = math.hypot((end_cell[0] - x) * x_scale, end_cell[1] - y)
                    heapq.heappush(queue, (cost + HEURISTIC_WEIGHT * distance, neighbour, cell))

        cells = [end_cell]
        while cells[-1] != start_cell:
            cells.append(parents[cells[-1]])
        return np.vstack([start, _convert_to_positions(np.array(cells[::-1]))[1:-1], end])


def _convert_to_cells(positions: Coordinates) -> NDArray[np.int64]:
    cells: NDArray[np.int64] = np.floor((positions + np.array([180, 90])) / CELL_DEGREES).astype(
        np.int64
    )
    return cells


def _convert_to_positions(cells: NDArray[np.int64]) -> Coordinates:
    positions: Coordinates = (cells + 0.5) * CELL_DEGREES - np.array([180, 90])
    return positions


def _rasterize_geometries(geometries: Iterable[BaseGeometry]) -> NDArray[np.bool_]:
    mask = np.zeros((COLUMN_COUNT, ROW_COUNT), dtype=np.bool_)
    for polygon in shapely.get_parts(list(geometries)):
        (west, south), (east, north) = _convert_to_cells(np.reshape(polygon.bounds, (2, 2)))
        cells = np.mgrid[west : east + 1, south : north + 1].reshape(2, -1).T
        columns, rows = cells[shapely.contains_xy(polygon, _convert_to_positions(cells))].T
        mask[columns, rows] = True
    return mask


def _compute_clearances(is_water: NDArray[np.bool_]) -> NDArray[np.int64]:
    """Count how many erosions each cell survives. Alternating kernels approximate a circle."""
    clearances = np.zeros(is_water.shape, dtype=np.int64)
    for index in range(MAX_CLEARANCE):
        clearances += is_water
        steps = [step for step in STEPS if index % 2 or 0 in step]
        is_water = is_water & np.all([np.roll(is_water, step, (0, 1)) for step in steps], axis=0)
    return clearances
