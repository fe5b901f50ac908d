/** The part of `fetch` that tests use, which browsers, Node and Expo all have. */
export type TestFetch<Body = never> = (
  url: string,
  init: {
    method?: 'HEAD' | 'POST';
    body?: Body;
    headers?: Record<string, string>;
    mode?: 'no-cors';
    cache: 'no-store';
    credentials: 'omit';
    redirect?: 'manual';
    signal: AbortSignal;
  },
) => Promise<TestResponse>;

export interface TestResponse {
  status: number;
  headers: { get(name: string): string | null };
  body: { getReader(): { read(): Promise<{ value?: Uint8Array }> } } | null;
}

export const FRESH_AND_ANONYMOUS = { cache: 'no-store', credentials: 'omit' } as const;

/** Hands over each piece of a body as it arrives, until `onChunk` returns false. */
export async function readChunks(
  { body }: TestResponse,
  onChunk: (chunk: Uint8Array) => boolean | void,
): Promise<void> {
  const reader = body?.getReader();
  for (;;) {
    const chunk = (await reader?.read())?.value;
    if (!chunk || onChunk(chunk) === false) return;
  }
}

export function withQuery(url: string, query: Record<string, string | number>): string {
  const address = new URL(url);
  for (const [name, value] of Object.entries(query)) address.searchParams.set(name, String(value));
  return address.href;
}
