// A Cache-Control header would force a preflight request, which few roster servers answer.
export const UNCACHED = { cache: 'no-store', referrerPolicy: 'no-referrer' };
