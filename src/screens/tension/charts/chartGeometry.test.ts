import { buildLinePath, createLinearScale, findColumnIndex } from './chartGeometry';

test('a line path breaks at a gap', () => {
  const scales = { getX: (index) => index * 10, getY: (value) => value };

  expect(buildLinePath([1, 2, null, 4, 5], scales)).toBe('M0,1L10,2M30,4L40,5');
});

test('a linear scale maps larger values toward the top', () => {
  expect([0, 25, 100].map(createLinearScale([0, 100], [200, 0]))).toEqual([200, 150, 0]);
});

test('a touch outside the plot selects the nearest column', () => {
  expect([-20, 0, 155, 300, 900].map((x) => findColumnIndex(x, 30, 300))).toEqual([
    0, 0, 15, 29, 29,
  ]);
});
