// Who may make a call. It is stated here, apart from the routes' own `roles`, so each checks the other.
// The personal records in an example are the `employee`'s.
export const THE_EMPLOYEE = ['employee'];
export const THEIR_ADMIN = ['admin'];
export const THEIR_MANAGERS = [...THEIR_ADMIN, 'supervisor'];
export const OUR_MANAGERS = [...THEIR_MANAGERS, 'otherSupervisor'];
export const IN_SCOPE = [...THEIR_MANAGERS, 'employee'];
export const THEIR_TEAM = [...IN_SCOPE, 'teammate'];
export const COLLEAGUES = [...THEIR_TEAM, 'otherSupervisor'];
export const ANY_ADMIN = [...THEIR_ADMIN, 'foreignAdmin'];
export const ANY_MANAGER = [...OUR_MANAGERS, 'foreignAdmin'];
export const SIGNED_IN = [...COLLEAGUES, 'foreignAdmin'];
export const SIGNED_OUT = ['guest', 'deactivated'];
export const ANYONE = [...SIGNED_OUT, ...SIGNED_IN];

/**
 * A valid call. `name` is its route, then any words that tell it from the route's other examples.
 * `prepare(scene)` makes what the call needs, as often as it is asked, and gives
 * `{ id, query, body }`, with `as` when someone must stand in for the caller.
 */
export function example(name, who, prepare = () => ({})) {
  const [method, path] = name.split(/,? /);
  return { name, route: `${method} ${path}`, method, path, who, prepare };
}

export const withQuery = (query) => () => ({ query });
export const withBody = (body) => () => ({ body });

/** A call about the record whose id `make(scene)` gives. */
export const about = (make, body) => async (scene) => ({
  id: await make(scene),
  body,
});

export function addressOf({ path }, { id, query }) {
  const address = path.replace(/:\w+/, () => id);
  return query ? `${address}?${new URLSearchParams(query)}` : address;
}

export const sendAs = (person, example, call) =>
  person.send(example.method, addressOf(example, call), call.body);
