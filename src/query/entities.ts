import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return Object.prototype.toString.call(value) === '[object Object]';
}

function hasId(value: unknown, id: string): value is JsonObject {
  return isJsonObject(value) && value.id === id;
}

/** Applies `transform` to every node of `node`, children first. Unchanged nodes keep their identity. */
function transformTree(node: unknown, transform: (node: unknown) => unknown): unknown {
  if (Array.isArray(node)) {
    const children = node.map((child) => transformTree(child, transform));
    return transform(children.every((child, index) => child === node[index]) ? node : children);
  }
  if (!isJsonObject(node)) return node;
  let updatedNode = node;
  for (const [key, child] of Object.entries(node)) {
    const updatedChild = transformTree(child, transform);
    if (updatedChild !== child) updatedNode = { ...updatedNode, [key]: updatedChild };
  }
  return transform(updatedNode);
}

function transformCache(queryClient: QueryClient, transform: (node: unknown) => unknown): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = transformTree(query.state.data, transform);
    // Unlike setQueryData, setState does not mark a stale query as fresh.
    if (data !== query.state.data) query.setState({ data });
  }
}

/**
 * Updates every cached copy of the entity `id`, at any depth. Copies differ in shape, so each takes
 * only the fields of `patch` that it already has.
 */
export function patchEntity<Entity extends { id: string }>(
  queryClient: QueryClient,
  id: string,
  patch: Partial<Entity> | ((entity: Entity) => Partial<Entity>),
): void {
  transformCache(queryClient, (node) => {
    if (!hasId(node, id)) return node;
    const fields = Object.entries(typeof patch === 'function' ? patch(node as Entity) : patch);
    const knownFields = fields.filter(([key]) => key in node);
    return replaceEqualDeep(node, { ...node, ...Object.fromEntries(knownFields) });
  });
}

/** Removes the entity `id` from every cached array. */
export function removeEntity(queryClient: QueryClient, id: string): void {
  transformCache(queryClient, (node) => {
    if (!Array.isArray(node)) return node;
    const remainingItems = node.filter((item) => !hasId(item, id));
    return remainingItems.length === node.length ? node : remainingItems;
  });
}
