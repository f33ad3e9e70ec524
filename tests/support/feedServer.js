import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handler` on a free loopback port. */
export async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    }
  };
}

/** A server for rosters and news. `serve` takes text or a request handler, and gives its address. */
export async function startFeedServer() {
  const replies = new Map();
  const server = await listen((request, response) => {
    const reply = replies.get(request.url);
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (typeof reply === 'function') reply(request, response);
    else response.writeHead(reply === undefined ? 404 : 200, { 'Cache-Control': 'max-age=86400' }).end(reply);
  });

  return {
    ...server,
    serve(path, reply) {
      replies.set(path, reply);
      return server.origin + path;
    }
  };
}
