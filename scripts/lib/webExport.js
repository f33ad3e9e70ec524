import serveFiles from 'serve-handler';
import { listen } from '../../tests/support/feedServer.js';

/** Serves the web export on loopback. Its files have hashed names, so a browser may keep them. */
export const serveExport = () =>
  listen((request, response) =>
    serveFiles(request, response, {
      public: 'dist/web',
      headers: [
        {
          source: '{_expo,assets}/**',
          headers: [{ key: 'Cache-Control', value: 'max-age=86400, immutable' }]
        }
      ]
    })
  );
