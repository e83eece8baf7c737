import { area, curveMonotoneX, line } from 'd3-shape';

/** One value a day, oldest first. `null` is a day without data. */
export type Series = readonly (number | null)[];

export interface Scales {
  getX: (index: number) => number;
  getY: (value: number) => number;
}

/** Divides `width` into `count` equal columns and maps an index to its column's centre. */
export function createColumnScale(count: number, width: number): Scales['getX'] {
  return (index) => ((index + 0.5) * width) / count;
}

export function findColumnIndex(x: number, count: number, width: number): number {
  return Math.min(count - 1, Math.max(0, Math.floor((x / width) * count)));
}

export function createLinearScale(
  [minValue, maxValue]: [number, number],
  [bottom, top]: [number, number],
): Scales['getY'] {
  return (value) => bottom + ((value - minValue) / (maxValue - minValue)) * (top - bottom);
}

export function omitGaps(series: Series): number[] {
  return series.filter((value) => value !== null);
}

/** A value between two gaps becomes a zero-length segment, which a round line cap draws as a dot. */
export function buildLinePath(series: Series, { getX, getY }: Scales): string {
  const generatePath = line<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getX(index))
    .y((value) => getY(value ?? 0))
    .curve(curveMonotoneX);
  return generatePath(series) ?? '';
}

export function buildAreaPath(series: Series, { getX, getY }: Scales): string {
  const generatePath = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getX(index))
    .y0(getY(0))
    .y1((value) => getY(value ?? 0))
    .curve(curveMonotoneX);
  return generatePath(series) ?? '';
}

/** One rectangle from 0 to `maxValue` for the column of each gap. */
export function buildGapPath(series: Series, maxValue: number, { getX, getY }: Scales): string {
  return series
    .map((value, index) => {
      const [left, right] = [getX(index - 0.5), getX(index + 0.5)];
      return value === null ? `M${left},${getY(0)}V${getY(maxValue)}H${right}V${getY(0)}Z` : '';
    })
    .join('');
}
