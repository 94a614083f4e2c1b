import * as sdk from '@/api/generated/sdk.gen';

type Sdk = typeof sdk;

/** The name of a function of the generated SDK. */
export type OperationName = keyof Sdk;

type OperationOptions<Name extends OperationName> = NonNullable<Parameters<Sdk[Name]>[0]>;

/** Query values are strings at run time, as they are on the wire. */
export type OperationRequest<Name extends OperationName> = {
  [Part in 'body' | 'path' | 'query']: NonNullable<OperationOptions<Name>[Part]>;
} & { headers: Record<string, string | undefined> };

export type OperationResponse<Name extends OperationName> = Extract<
  Awaited<ReturnType<Sdk[Name]>>,
  { statusText: string }
>['data'];

interface Route {
  name: OperationName;
  method: string;
  pattern: RegExp;
  parameterCount: number;
  requiresToken: boolean;
}

/** Reads an operation's route by calling it with a client that returns its arguments. */
function readRoute(name: OperationName): Route {
  const recordCall = (method: string) => (options: object) => ({ ...options, method });
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  const client = Object.fromEntries(methods.map((method) => [method, recordCall(method)]));
  const { method, url, security } = Reflect.apply(sdk[name], undefined, [{ client }]);
  return {
    name,
    method,
    pattern: new RegExp(`^${url.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
    parameterCount: url.split('{').length - 1,
    requiresToken: security !== undefined,
  };
}

// A literal segment takes precedence over a parameter.
const routes = (Object.keys(sdk) as OperationName[])
  .map(readRoute)
  .sort((first, second) => first.parameterCount - second.parameterCount);

export function matchRoute(method: string, pathname: string) {
  const route = routes.find((route) => route.method === method && route.pattern.test(pathname));
  if (!route) throw new Error(`${method} ${pathname} is not in server/openapi.json`);
  return { ...route, path: { ...route.pattern.exec(pathname)?.groups } };
}
