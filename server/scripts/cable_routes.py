"""Draws a schematic cable: sea paths between its landings, straightened and then smoothed."""

from collections.abc import Mapping
from itertools import combinations, pairwise

import numpy as np
import shapely

from scripts.sea_grid import CELL_COSTS, CELL_DEGREES, SeaGrid
from watchfloor.features.entries import CableEntry, LandingEntry
from watchfloor.features.geojson import MultiLineString
from watchfloor.features.geometry import Coordinates, normalize_route

SMOOTHING_ROUND_COUNT = 35
SMOOTHING_STEP_COUNT = 20
# A branch joins the cable at the first vertex that it passes within this distance.
JUNCTION_DEGREES = 0.4
# The share of a vertex's clearance by which a lateral_offset of 1 shifts it.
MAX_OFFSET_RATIO = 0.55
OFFSET_SMOOTHING_STEP_COUNT = 15
# The poleward bow of a chord in degrees, for each squared degree of longitude that it spans.
ARC_CURVATURE = 0.001
ARC_CANDIDATE_COUNT = 20
ARC_COST_TOLERANCE = 4
TOLERANCE_DEGREES = 0.015


def draw_cable(
    entry: CableEntry, *, landings: Mapping[str, LandingEntry], grid: SeaGrid, lateral_offset: float
) -> MultiLineString:
    """lateral_offset, from -1 to 1, shifts the trunks so that parallel cables do not overlap."""
    lines = []
    branch_keys: list[str] = []
    for nodes in entry.trunks:
        positions = np.array(
            [landings[node].coordinates if isinstance(node, str) else node for node in nodes]
        )
        lines.append(_offset_line(_draw_line(positions, grid), grid, lateral_offset))
        # Smoothing pulls the trunk offshore, so each intermediate landing needs a branch too.
        branch_keys += [node for node in nodes[1:-1] if isinstance(node, str)]
    for key in [*branch_keys, *entry.branches]:
        landing = np.array(landings[key].coordinates)
        lines.append(_draw_branch(landing, np.vstack(lines), grid))
    return normalize_route(
        shapely.get_coordinates(shapely.LineString(line).simplify(TOLERANCE_DEGREES))
        for line in lines
        # A branch has no length when its landing is already on the cable.
        if shapely.LineString(line).length > TOLERANCE_DEGREES
    )


def _draw_line(nodes: Coordinates, grid: SeaGrid) -> Coordinates:
    nodes = np.column_stack([np.unwrap(nodes[:, 0], period=360), nodes[:, 1]])
    legs = [_straighten_path(grid.find_path(start, end), grid) for start, end in pairwise(nodes)]
    return _smooth_line(np.vstack(legs), grid)


def _draw_branch(landing: Coordinates, vertices: Coordinates, grid: SeaGrid) -> Coordinates:
    """Route towards the nearest of vertices, ending at the first within JUNCTION_DEGREES."""
    offsets = (vertices - landing + 180) % 360 - 180
    vertices = landing + offsets
    path = grid.find_path(landing, vertices[np.linalg.norm(offsets, axis=1).argmin()])
    distances = np.linalg.norm(path[:, np.newaxis] - vertices, axis=2)
    contact_index = (distances.min(axis=1) < JUNCTION_DEGREES).argmax()
    return _draw_line(np.array([landing, vertices[distances[contact_index].argmin()]]), grid)


def _straighten_path(path: Coordinates, grid: SeaGrid) -> Coordinates:
    """Replace sections of path with the longest arcs whose cost is within ARC_COST_TOLERANCE."""
    if len(path) <= 2:
        return path
    indexes = np.unique(np.linspace(0, len(path) - 1, ARC_CANDIDATE_COUNT, dtype=int))
    for start, end in sorted(combinations(indexes, 2), key=lambda span: span[0] - span[1]):
        section = path[start : end + 1]
        arc = _draw_arc(section[0], section[-1], vertex_count=len(section))
        if _sum_costs(arc, grid) <= _sum_costs(section, grid) + ARC_COST_TOLERANCE:
            head, tail = path[: start + 1], path[end:]
            return np.vstack([_straighten_path(head, grid), arc, _straighten_path(tail, grid)])
    return path


def _draw_arc(start: Coordinates, end: Coordinates, *, vertex_count: int) -> Coordinates:
    arc = np.linspace(start, end, vertex_count)
    fractions = np.linspace(0, 1, vertex_count)
    bow = ARC_CURVATURE * (end[0] - start[0]) ** 2 * np.sin(np.radians(arc[:, 1].mean()))
    arc[:, 1] += 4 * fractions * (1 - fractions) * bow
    return arc


def _sum_costs(line: Coordinates, grid: SeaGrid) -> float:
    return float(np.take(CELL_COSTS, grid.get_clearances(line)).sum())


def _smooth_line(line: Coordinates, grid: SeaGrid) -> Coordinates:
    """Apply Laplacian smoothing with fixed ends, while nearby coasts repel each vertex."""
    for _ in range(SMOOTHING_ROUND_COUNT):
        line = _resample_line(line)
        for _ in range(SMOOTHING_STEP_COUNT):
            line[1:-1] += grid.get_repulsions(line[1:-1])
            line = _average_neighbours(line)
    return _resample_line(line)


def _average_neighbours(values: Coordinates) -> Coordinates:
    averaged = values.copy()
    averaged[1:-1] = (values[:-2] + values[1:-1] + values[2:]) / 3
    return averaged


def _resample_line(line: Coordinates) -> Coordinates:
    distances = np.concatenate([[0], np.linalg.norm(np.diff(line, axis=0), axis=1).cumsum()])
    samples = np.linspace(0, distances[-1], int(distances[-1] / CELL_DEGREES) + 2)
    return np.column_stack([np.interp(samples, distances, axis) for axis in line.T])


def _offset_line(line: Coordinates, grid: SeaGrid, lateral_offset: float) -> Coordinates:
    tangents = np.gradient(line, axis=0)
    normals = tangents[:, ::-1] * [-1, 1] / np.linalg.norm(tangents, axis=1, keepdims=True)
    widths = MAX_OFFSET_RATIO * CELL_DEGREES * np.maximum(grid.get_clearances(line) - 1, 0)
    offsets = lateral_offset * widths[:, np.newaxis] * normals
    offsets[[0, -1]] = 0
    for _ in range(OFFSET_SMOOTHING_STEP_COUNT):
        offsets = _average_neighbours(offsets)
    return _average_neighbours(line + offsets)
