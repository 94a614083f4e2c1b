import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { CleanupStack } from '../../dev/stack/command';
import { loopbackHost, startHttpServer } from '../../dev/stack/httpServer';
import { bucketName } from './s3';

/**
 * Starts a stand-in for S3's PutObject, GetObject and DeleteObjects, and returns its URL. It checks
 * no signature: the `seaweedfs` project runs the same tests against a real server.
 */
export async function startMemoryS3(cleanup: CleanupStack): Promise<string> {
  const objects = new Map<string, Buffer>();

  function deleteObjects(requestXml: string): string {
    const keys = requestXml.match(/(?<=<Key>)[^<]+/g) ?? [];
    for (const key of keys) objects.delete(key);
    const results = keys.map((key) => `<Deleted><Key>${key}</Key></Deleted>`);
    return `<DeleteResult>${results.join('')}</DeleteResult>`;
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const key = String(request.url).slice(`/${bucketName}/`.length);
    const body = await buffer(request);
    response.setHeader('ETag', '"unused"');
    if (request.method === 'PUT') {
      objects.set(key, body);
      response.end();
    } else if (request.method === 'POST') {
      response.end(deleteObjects(body.toString()));
    } else {
      response.statusCode = objects.has(key) ? 200 : 404;
      response.end(objects.get(key));
    }
  }

  const port = await startHttpServer(cleanup, (request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  return `http://${loopbackHost}:${port}`;
}
