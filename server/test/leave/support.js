export const withAllowance = (annualLeaveDays) => ({ organisation: { annualLeaveDays } });

export const act = (person, action, { id }, body) =>
  person.send('POST', `/leave-requests/${id}/${action}`, body);

export const outcome = ({ status, body }) => [status, body.error?.code];

export async function balanceOf(person, year = 2027) {
  const { allowance, approved, pending, remaining } = await person.get(
    `/leave-balance?year=${year}`,
  );
  return { allowance, approved, pending, remaining };
}

export const idsIn = async (person, path) => (await person.get(path)).items.map(({ id }) => id);
