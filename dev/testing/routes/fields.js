import { routes } from '@punchline/server/routes';

export const routesByName = new Map(
  routes.map((route) => [`${route.method} ${route.path}`, route]),
);

function fieldsWithin(schema, path) {
  const rules = schema.anyOf?.[0] ?? schema;
  const inner = Object.entries(rules.properties ?? {}).flatMap(([name, field]) =>
    fieldsWithin(field, [...path, name]),
  );
  return [{ path, rules }, ...inner];
}

/** Every field that a route declares, as its `path` in a call and its JSON Schema `rules`. */
export function declaredFields(name) {
  const route = routesByName.get(name);
  return ['query', 'body']
    .filter((part) => route[part])
    .flatMap((part) =>
      fieldsWithin(route[part].toJSONSchema({ io: 'input', unrepresentable: 'any' }), [part]).slice(
        1,
      ),
    );
}

function valuesWithin(value, path) {
  if (value === undefined || Buffer.isBuffer(value)) return [];
  if (value === null || typeof value !== 'object') return [{ path, value }];
  return Object.entries(value).flatMap(([name, inner]) => valuesWithin(inner, [...path, name]));
}

/** Every single `value` that a call sends, with its `path`. */
export const sentFields = ({ id, query, body }) => valuesWithin({ id, query, body }, []);

/** A copy of a call with one value replaced. */
export function withValue(whole, [name, ...rest], value) {
  if (name === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [name]: withValue(whole?.[name], rest, value) });
}
