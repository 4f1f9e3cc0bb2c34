import { hash, verify } from '@node-rs/argon2';

// The library's algorithm is argon2id; these are OWASP's costs for it.
const COSTS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password) => hash(password.normalize(), COSTS);

/** Having no hash takes as long as a wrong password, so timing tells nothing. */
export async function matchesHash(storedHash, password) {
  if (storedHash) return verify(storedHash, password.normalize());
  await hashPassword(password);
  return false;
}
