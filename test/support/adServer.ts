import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import sampleCreative from '@/dev/sampleCreative.json';

/** Starts an ad endpoint on the loopback interface. It records each request in full. */
export async function startAdServer() {
  const httpServer = createServer(async (request, response) => {
    const { method, url, headers } = request;
    adServer.requests.push({ method, url, headers, body: await text(request) });
    if (!adServer.response) return;
    response.writeHead(adServer.response.status);
    response.end(adServer.response.body);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const adServer = {
    endpoint: `http://127.0.0.1:${httpServer.address().port}/banner`,
    requests: [],
    /** Null leaves each request unanswered. */
    response: { status: 200, body: JSON.stringify(sampleCreative) },
    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
  return adServer;
}
