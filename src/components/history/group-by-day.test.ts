import { groupByDay } from './group-by-day';

it('groups by the local calendar day, and names the year only when it is another', () => {
  const times = [
    '2027-03-01T00:00',
    '2027-02-28T23:59',
    '2027-02-28T00:00',
    '2027-02-27T23:59',
    '2026-03-01T09:00',
  ];
  const entries = times.map((time) => ({ createdAt: Date.parse(time) }));
  const days = groupByDay(entries, 'ja', new Date('2027-03-01T00:05'));
  expect(days.map(({ title, data }) => [title, data.length])).toEqual([
    ['今日', 1],
    ['昨日', 2],
    ['2月27日土曜日', 1],
    ['2026年3月1日', 1],
  ]);
});
