import { yearOf } from '@punchline/rules/leave/balance';
import { addDays, datesIn, weekdayOf } from '@punchline/rules/time';

// Days are counted from this week's Monday.
const REQUESTS = [
  { who: 'priya', asked: -70, from: -56, to: -52, reason: 'Visiting my parents', by: 'daniel' },
  { who: 'omar', asked: -40, from: -40, to: -39, type: 'sick', reason: 'Flu', by: 'grace' },
  { who: 'daniel', asked: -45, from: -26, to: -24, reason: 'Moving house', by: 'maya' },
  {
    who: 'priya',
    asked: -20,
    from: -11,
    halfDay: true,
    type: 'sick',
    reason: 'Dentist',
    by: 'daniel',
  },
  { who: 'hannah', asked: -21, from: 0, to: 4, reason: 'Walking in the Alps', by: 'daniel' },
  {
    who: 'priya',
    asked: -14,
    from: 3,
    to: 4,
    reason: 'Long weekend',
    by: 'daniel',
    refusal: 'Hannah is away that week. Could you take a later one?',
  },
  { who: 'lucas', asked: -12, from: 14, to: 18, reason: 'School holidays', by: 'daniel' },
  { who: 'grace', asked: -10, from: 22, to: 25, by: 'maya' },
  { who: 'priya', asked: -4, from: 17, to: 21, reason: 'My sister’s wedding' },
  { who: 'wei', asked: -3, from: 10, to: 11, type: 'unpaid', reason: 'Electrician’s exam' },
];

function planRequest({ people, today, at, instantOf, daysOff }, story) {
  const {
    who,
    by,
    asked,
    from,
    to = from,
    type = 'annual',
    halfDay = false,
    reason,
    refusal,
  } = story;
  const day = (offset) => addDays(today, 1 - weekdayOf(today) + offset);
  const leave = { type, halfDay, start: day(from), end: day(to) };
  let request;

  at(instantOf(day(asked), '08:15'), async () => {
    // Holidays move with the date of the run, and may leave no working day to ask for.
    const preview = await people[who].get(`/leave-preview?${new URLSearchParams(leave)}`);
    if (preview.days > 0) request = await people[who].post('/leave-requests', { ...leave, reason });
  });
  if (!by) return;

  const decision = refusal ? 'reject' : 'approve';
  at(
    instantOf(day(asked), '11:40'),
    () =>
      request &&
      people[by].post(`/leave-requests/${request.id}/${decision}`, { reviewNote: refusal }),
  );
  if (refusal || halfDay) return;
  for (const date of datesIn(leave.start, leave.end)) daysOff.add(`${people[who].id} ${date}`);
}

export function planLeave(company) {
  const { admin, people, days, today, at, instantOf } = company;
  at(instantOf(days[0], '10:00'), async () => {
    await admin.patch('/leave-policy', { carryOverCap: 5 });
    await admin.post('/leave-allowances', { userId: people.daniel.id, days: 25 });
  });
  at(instantOf(addDays(today, -16), '15:00'), () =>
    admin.post('/leave-adjustments', {
      userId: people.priya.id,
      year: yearOf(today),
      days: 1,
      reason: 'Day in lieu for the trade fair',
    }),
  );
  for (const story of REQUESTS) planRequest(company, story);
}
