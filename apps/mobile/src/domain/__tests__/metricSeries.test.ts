import fc from 'fast-check';

import { buildMetricSeries, downsamplePoints, findNearestPoint, listChartPoints } from '../metricSeries';

const days = [
  { date: '2027-01-08', wordsStudied: 10, avgWpm: 120 },
  { date: '2027-01-09', wordsStudied: 0, avgWpm: null },
  { date: '2027-01-10', wordsStudied: 5, avgWpm: 180 },
];

const buildSeries = (period, metric) => buildMetricSeries({ period, days, avgWpm: 140 }, metric);
const listValues = (series) => series.days.map((day) => day.value);

test('the week has daily values', () => {
  expect(listValues(buildSeries('week', 'wordsStudied'))).toEqual([10, 0, 5]);
});

test('the cumulative period has running totals', () => {
  expect(listValues(buildSeries('cumulative', 'wordsStudied'))).toEqual([10, 10, 15]);
});

test('cumulative WPM has daily values with gaps', () => {
  expect(listValues(buildSeries('cumulative', 'avgWpm'))).toEqual([120, null, 180]);
});

test('the summary of a count is its total', () => {
  expect(buildSeries('week', 'wordsStudied').summary).toBe(15);
});

test('the summary of WPM is the average', () => {
  expect(buildSeries('week', 'avgWpm').summary).toBe(140);
});

test('the nearest point skips a gap', () => {
  expect(findNearestPoint(listChartPoints(buildSeries('week', 'avgWpm').days), 1.2)).toEqual({ x: 2, y: 180 });
});

test('downsampling keeps both ends within the maximum count', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 2, max: 120 }), (pointCount, maxPointCount) => {
      const points = Array.from({ length: pointCount }, (_, x) => ({ x, y: x }));
      const sample = downsamplePoints(points, maxPointCount);
      return sample.length <= maxPointCount && sample[0] === points[0] && sample.at(-1) === points.at(-1);
    }),
  );
});
