// expo/fetch ignores the `cache` option, and Android has an HTTP cache.
export const UNCACHED = { headers: { 'Cache-Control': 'no-cache, no-store' } };
