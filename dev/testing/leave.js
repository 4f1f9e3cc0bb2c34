/** The body of a request for annual leave, unless `fields` say otherwise. */
export const leaveFrom = (start, end = start, fields) => ({
  type: 'annual',
  start,
  end,
  ...fields,
});

export const askForLeave = (person, ...leave) =>
  person.post('/leave-requests', leaveFrom(...leave));

export async function grantLeave(reviewer, person, ...leave) {
  const { id } = await askForLeave(person, ...leave);
  return reviewer.post(`/leave-requests/${id}/approve`);
}
