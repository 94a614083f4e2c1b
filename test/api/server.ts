import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorBody } from '@/api/generated/types.gen';

import {
  matchRoute,
  type OperationName,
  type OperationRequest,
  type OperationResponse,
} from './operations';

type Handler<Name extends OperationName> = (
  request: OperationRequest<Name>,
) => OperationResponse<Name> | Promise<OperationResponse<Name>>;

export type Handlers = { [Name in OperationName]?: Handler<Name> };

/** Thrown by a handler to send an error response. */
export class HttpError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    fieldErrors?: ErrorBody['fieldErrors'],
  ) {
    super(message);
    this.body = { code, message, fieldErrors };
  }
}

/** Thrown by a handler so that the app receives no response. */
export class LostResponseError extends Error {}

function rejectAfter(timeoutMs?: number) {
  return new Promise((_resolve, reject) => setTimeout(reject, timeoutMs, new LostResponseError()));
}

/** The in-memory API. It routes and records requests, and holds no business rules. */
class ApiServer {
  /** While false, every request fails without a response. */
  isReachable = true;
  /** A route that needs a bearer token answers 401 to any token but these. */
  readonly validAccessTokens = new Set<string>();
  /** Missing handlers and exceptions of handlers. Any entry fails the test. */
  failures: unknown[] = [];
  private handlers: Handlers = {};
  private requests: { name: OperationName; request: unknown }[] = [];

  reset(defaultHandlers: Handlers) {
    this.isReachable = true;
    this.validAccessTokens.clear();
    this.failures = [];
    this.handlers = { ...defaultHandlers };
    this.requests = [];
  }

  /** Replaces the handler of an operation until the end of the test. */
  on<Name extends OperationName>(name: Name, handler: Handler<Name>) {
    this.handlers = { ...this.handlers, [name]: handler };
  }

  /** Replaces the handler of an operation for its next request. */
  once<Name extends OperationName>(name: Name, handler: Handler<Name>) {
    const previousHandler = this.handlers[name];
    this.on(name, (request) => {
      this.handlers[name] = previousHandler;
      return handler(request);
    });
  }

  /** Makes the next request of an operation fail with `error`. */
  failOnce(name: OperationName, error: HttpError | LostResponseError) {
    this.once(name, () => Promise.reject(error));
  }

  getRequests<Name extends OperationName>(name: Name) {
    const entries = this.requests.filter((entry) => entry.name === name);
    return entries.map((entry) => entry.request as OperationRequest<Name>);
  }

  /** The axios adapter. */
  handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const buildResponse = (status: number, body: unknown) => {
      const data = typeof body === 'string' ? body : JSON.stringify(body);
      return { status, statusText: '', headers: {}, data, config };
    };
    try {
      return buildResponse(
        200,
        await Promise.race([this.dispatchRequest(config), rejectAfter(config.timeout)]),
      );
    } catch (error) {
      if (error instanceof HttpError) {
        const response = buildResponse(error.status, error.body);
        throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
      }
      if (!(error instanceof LostResponseError)) this.failures.push(error);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  };

  private async dispatchRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    if (!this.isReachable) throw new LostResponseError();
    const url = new URL(`${config.baseURL}${config.url}`);
    const { name, path, requiresToken } = matchRoute(config.method!, url.pathname);
    const headers = config.headers.toJSON(true);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { path, query: Object.fromEntries(url.searchParams), body, headers };
    this.requests.push({ name, request });

    const accessToken = String(headers.Authorization).replace('Bearer ', '');
    if (requiresToken && !this.validAccessTokens.has(accessToken)) {
      throw new HttpError(401, 'unauthenticated', 'Sign in again.');
    }
    const handler = this.handlers[name];
    if (!handler) throw new Error(`${name} has no handler: add one to test/api/handlers`);
    return Reflect.apply(handler, undefined, [request]);
  }
}

export const api = new ApiServer();
