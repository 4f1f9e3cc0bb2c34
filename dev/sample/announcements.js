import { addDays } from '@punchline/rules/time';

const NEWS = [
  {
    daysAgo: 41,
    title: 'Leads and hours now live in Punchline',
    body: 'Clock in when you start and out when you finish, even on site with no signal.\n\nAsk for leave here too: the paper forms are gone.',
  },
  {
    daysAgo: 16,
    team: 'fitting',
    title: 'The second van is back from the garage',
    body: 'The ladder rack has been replaced. Please check the straps before you set off.',
  },
  {
    daysAgo: 8,
    title: 'New fabric books have arrived',
    body: 'The linen and blackout ranges are in the showroom. Take one for your car and bring the old book back.',
  },
  {
    daysAgo: 3,
    team: 'sales',
    title: 'Free fitting on shutters this month',
    body: 'Orders of three windows or more are fitted free. It is a good reason to ring anyone whose quote has gone quiet.',
  },
  {
    daysAgo: 1,
    title: 'Please check your hours before payroll',
    body: 'Open Attendance and look through the month. If a day is wrong or a clock-out is missing, ask for a correction so that your pay is right.\n\nThank you,\nMaya',
  },
];

export function planAnnouncements({ admin, everyone, teams, today, instantOf, at }) {
  for (const { daysAgo, team, ...announcement } of NEWS) {
    at(instantOf(addDays(today, -daysAgo), '11:30'), () =>
      admin.post('/announcements', { ...announcement, teamId: teams[team]?.id }),
    );
  }
  for (const person of everyone) {
    at(instantOf(addDays(today, -1), '11:00'), () => person.post('/notifications/read-all'));
  }
}
