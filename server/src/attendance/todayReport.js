import teamReport from './teamReport.js';

function read(db, query, now) {
  const { date, headcount } = teamReport.read(db, query, now);
  return { date, headcount };
}

export default { url: import.meta.url, read };
