import { recordAudit } from '../audit/record.js';

const weekdayName = (weekday) => `organisation:weekdays.${weekday}`;

function describe({ name, earlier, value }) {
  if (name === 'weekStartsOn') return [name, weekdayName(earlier), weekdayName(value)];
  if (earlier === null || value === true) return [`${name}On`, earlier, value];
  if (value === null || value === false) return [`${name}Off`, earlier, value];
  return [name, earlier, value];
}

export function auditSetting(context, actor, change) {
  const [message, from, to] = describe(change);
  recordAudit(context, actor, {
    area: change.name === 'annualLeaveDays' ? 'balance' : 'setting',
    key: `organisation:audit.${message}`,
    params: { from, to, date: change.fromDate },
  });
}
