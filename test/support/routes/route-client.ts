import { gunzipSync } from 'node:zlib';
import type { Server } from '@aco/server/http/server-type';
import type { CallerKind } from './markers';

export interface RouteCaller {
  companyCode: string;
  kind: CallerKind;
  /** An access token or an API key. */
  token?: string;
  cookies: Record<string, string>;
  csrfToken: string;
}

export interface RouteInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, unknown>;
  json?: unknown;
  form?: Record<string, unknown>;
  files?: { name: unknown; content: unknown }[];
}

const BOUNDARY = 'test-boundary';

/** An array repeats its key, as a form or a query string does. */
const encodeFields = (fields: Record<string, unknown> = {}) =>
  new URLSearchParams(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) => [value].flat().map((each): [string, string] => [name, String(each)])),
  ).toString();

const encodeComponent = (value: unknown) => encodeURIComponent(Buffer.from(String(value)).toString());

function encodeBody({ json, form, files }: RouteInput): { contentType?: string; payload?: Buffer } {
  if (form) return { contentType: 'application/x-www-form-urlencoded', payload: Buffer.from(encodeFields(form)) };
  if (json !== undefined) return { contentType: 'application/json', payload: Buffer.from(JSON.stringify(json)) };
  if (!files) return {};
  const parts = files.flatMap(({ name, content }) => [
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${String(name)}"\r\n\r\n`,
    Buffer.isBuffer(content) ? content : String(content),
    '\r\n',
  ]);
  const payload = Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
  return { contentType: `multipart/form-data; boundary=${BOUNDARY}`, payload };
}

/** `route` is a method and a path pattern, such as `GET /office/orders/:id`. */
export function encodeRequest(route: string, input: RouteInput, caller: RouteCaller) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)|\*/g, (_match, name = '*') => encodeComponent(input.params?.[name]));
  const needsCsrfToken = route.startsWith('POST /office');
  const queryString = encodeFields({ ...input.query, _csrf: needsCsrfToken ? caller.csrfToken : undefined });
  const headers = Object.entries(input.headers ?? {}).map(([name, value]) => [name, encodeComponent(value)]);
  if (pathPattern.startsWith('/erp/easyfatt') && caller.token)
    headers.push(['x-authorization', btoa(`erp:${caller.token}`)]);
  return {
    method: method as 'GET' | 'POST',
    url: queryString ? `${path}?${queryString}` : path,
    headers: Object.fromEntries(headers),
    ...encodeBody(input),
  };
}
export type EncodedRequest = ReturnType<typeof encodeRequest>;

export interface RouteResponse {
  url: string;
  statusCode: number;
  headers: Record<string, unknown>;
  text: string;
}

function getFollowingRequest(request: EncodedRequest, { headers, text }: RouteResponse): EncodedRequest | null {
  if (headers.location) return { method: 'GET', url: String(headers.location), headers: {} };
  if (text.includes('data-refresh-seconds')) return request;
  if (!text.endsWith('["more","",null]\n')) return null;
  return { ...request, payload: Buffer.from(JSON.stringify({ cursor: headers['pull-cursor'] })) };
}

/** Sends `firstRequest`, then follows redirects, progress pages and the pages of a pull. Returns every response. */
export async function sendRequest(server: Server, caller: RouteCaller, firstRequest: EncodedRequest) {
  const responses: RouteResponse[] = [];
  const cookies = { ...caller.cookies };
  let request: EncodedRequest | null = firstRequest;
  while (request) {
    const { method, url, payload, contentType } = request;
    const headers = {
      ...request.headers,
      ...(contentType && { 'content-type': contentType }),
      ...(caller.token && { authorization: `Bearer ${caller.token}` }),
    };
    const reply = await server.inject({ method, url, payload, headers, cookies });
    for (const { name, value } of reply.cookies) cookies[name] = value;
    const body = reply.headers['content-encoding'] === 'gzip' ? gunzipSync(reply.rawPayload) : reply.rawPayload;
    const response = { url, statusCode: reply.statusCode, headers: reply.headers, text: body.toString() };
    responses.push(response);
    request = getFollowingRequest(request, response);
  }
  return responses;
}

export const callRoute = (server: Server, caller: RouteCaller, route: string, input: RouteInput = {}) =>
  sendRequest(server, caller, encodeRequest(route, input, caller));

/** Gives any caller a valid CSRF token, so that an office route has to refuse it for its missing session. */
export async function createRouteCaller(
  server: Server,
  identity: Omit<RouteCaller, 'csrfToken' | 'cookies'>,
  cookies: RouteCaller['cookies'] = {},
): Promise<RouteCaller> {
  const reply = await server.inject({ url: '/office/sign-in', cookies });
  return {
    ...identity,
    cookies: { ...cookies, ...Object.fromEntries(reply.cookies.map(({ name, value }) => [name, value])) },
    csrfToken: /name="_csrf" value="([^"]+)"/.exec(reply.body)?.[1] ?? '',
  };
}
