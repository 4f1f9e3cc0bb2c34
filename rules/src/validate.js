const BOUND_MESSAGES = {
  too_small: { string: 'tooShort', array: 'tooFew', number: 'tooSmall' },
  too_big: { string: 'tooLong', array: 'tooMany', number: 'tooBig' },
};

function describeIssue(issue, t) {
  if (issue.input == null || issue.input === '') {
    if (issue.code !== 'custom') return t('validation:required');
  }
  if (issue.params?.key) return t(issue.params.key, issue.params);
  const bounds = BOUND_MESSAGES[issue.code];
  if (!bounds) return t('validation:invalid');
  return t(`validation:${bounds[issue.origin] ?? bounds.number}`, {
    limit: issue.minimum ?? issue.maximum,
  });
}

/** Gives `{ data }`, or `{ fields }`: the first message of each bad field, by its dotted name. */
export function validate(schema, input, t) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const fields = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= describeIssue(issue, t);
  return { fields };
}
