export interface FaceRequest {
  method: string;
  /** Still percent-encoded, and without the query. */
  path: string;
  query: URLSearchParams;
  /** Lower-case names. */
  headers: Record<string, string | undefined>;
  body: string;
}

export interface FaceReply {
  status?: number;
  /** The reason phrase, where it is not the status's usual one. */
  statusText?: string;
  headers?: Record<string, string | string[]>;
  body?: string | Uint8Array;
}

/** One wire protocol's view of a home. It knows nothing of sockets. */
export type Face = (request: FaceRequest) => FaceReply | Promise<FaceReply>;

/** `request`: the face never sees it. `reply`: the face acts, but its answer is lost. */
export type Drop = 'request' | 'reply';

export interface LinkOptions {
  /** While false, nothing gets through. */
  reachable?: () => boolean;
  /** Asked about each request that gets through. */
  drop?: (request: FaceRequest) => Drop | false | undefined;
}

const LOGGED_REQUESTS = 5000;

/** The network between a client and a face. Its options may be changed while it is in use. */
export interface Link extends LinkOptions {
  /** The latest requests that the face saw. Set its length to 0 to count afresh. */
  readonly requests: FaceRequest[];
}

export function toFaceRequest(
  method: string,
  url: string,
  headers: Record<string, unknown>,
  body: string,
): FaceRequest {
  const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
  const lowerCased = Object.entries(headers).map(([name, value]) => [
    name.toLowerCase(),
    `${value}`,
  ]);
  return {
    method,
    path: pathname,
    query: searchParams,
    headers: Object.fromEntries(lowerCased),
    body,
  };
}

export async function deliver(
  face: Face,
  link: Link,
  request: FaceRequest,
): Promise<FaceReply | 'unreachable' | 'lost'> {
  if (link.reachable?.() === false) return 'unreachable';
  const drop = link.drop?.(request);
  if (drop === 'request') return 'lost';
  if (link.requests.push(request) > LOGGED_REQUESTS) link.requests.shift();
  const reply = await face(request);
  return drop === 'reply' ? 'lost' : reply;
}
