export type Json = Record<string, unknown>;

/** Returned by a visitor to take an object out of the array that holds it. */
export const DROP = Symbol('drop');

/** Passes every object inside `value` through `visit`. Whatever did not change keeps its identity. */
export function replaceDeep(value: unknown, visit: (record: Json) => Json | typeof DROP): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    const items = value.map((item) => replaceDeep(item, visit));
    return items.every((item, index) => item === value[index]) ? value : items.filter((item) => item !== DROP);
  }

  const visited = visit(value as Json);
  if (visited === DROP) return DROP;
  let result = visited;
  for (const [key, child] of Object.entries(visited)) {
    const replaced = replaceDeep(child, visit);
    if (replaced !== child && replaced !== DROP) result = { ...result, [key]: replaced };
  }
  return result;
}
