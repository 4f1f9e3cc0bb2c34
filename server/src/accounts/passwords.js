import { hash, verify } from '@node-rs/argon2';

// The library's algorithm is argon2id; these are OWASP's costs for it.
const COSTS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export const hashPassword = (password) => hash(password, COSTS);

/** An unknown account takes as long as a wrong password, so timing tells nothing. */
export async function passwordMatches(account, password) {
  if (account) return verify(account.passwordHash, password);
  await hashPassword(password);
  return false;
}
