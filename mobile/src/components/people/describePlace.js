/** The role and team of a person or an invite, then any `more`, on one line. */
export const describePlace = (t, { role, teamName }, more) =>
  [t(`common:roles.${role}`), teamName, more].filter(Boolean).join(' · ');
