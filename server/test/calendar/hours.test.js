import assert from 'node:assert/strict';
import test from 'node:test';
import { HOUR, MINUTE, addDays } from '@punchline/rules/time';
import { OFFICE, calendarCompany } from './support.js';

test('an unpaid break comes off long days only, less the time already clocked out', async (t) => {
  const { employee, putOn, work, days, hours } = await calendarCompany(t);
  await putOn({ ...OFFICE, breakMin: 45, breakAfterHours: 6 });
  const on = (date, ...times) => work(employee, ...times.map((time) => `${date}T${time}Z`));
  await on('2027-03-01', '09:00', '17:00');
  await on('2027-03-02', '09:00', '15:00');
  await on('2027-03-03', '09:00', '12:00', '12:30', '17:00');
  await on('2027-03-04', '09:00', '12:00', '13:00', '17:00');

  const range = [employee, '2027-03-01', '2027-03-04'];
  assert.deepEqual(hours(...range), [7.25, 6, 7.25, 7]);
  assert.deepEqual(
    days(...range).map((day) => day.breakMs / MINUTE),
    [45, 0, 15, 0],
  );
});

/** Works each number of hours on a day of its own, from Monday 29 March. */
async function overtimeOf(t, settings, worked) {
  const { admin, employee, work, days } = await calendarCompany(t);
  await admin.patch('/organisation', settings);
  const dates = worked.map((_, index) => addDays('2027-03-29', index));
  for (const [index, date] of dates.entries()) {
    const start = Date.parse(`${date}T08:00Z`);
    await work(employee, start, start + worked[index] * HOUR);
  }
  // Each day is read alone, as a report of the next month would read the end of this week.
  return dates.map((date) => days(employee, date)[0].overtimeMs / HOUR);
}

test('with no threshold there is no overtime', async (t) => {
  assert.deepEqual(await overtimeOf(t, {}, [14, 14, 14, 14]), [0, 0, 0, 0]);
});

test('daily overtime comes first, and weekly falls on the later days, whichever month they are in', async (t) => {
  const settings = { dailyOvertimeHours: 8, weeklyOvertimeHours: 37.5 };
  assert.deepEqual(
    await overtimeOf(t, settings, [10, 8, 8, 8, 9, 4, 2, 8]),
    [2, 0, 0, 0, 3.5, 4, 2, 0],
  );
});

test('the week starts on the day that the organisation chose', async (t) => {
  const settings = { weeklyOvertimeHours: 20, weekStartsOn: 4 };
  assert.deepEqual(await overtimeOf(t, settings, [8, 8, 8, 8, 8, 8]), [0, 0, 4, 0, 0, 4]);
});
