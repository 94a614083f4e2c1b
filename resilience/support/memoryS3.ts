import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { CleanupStack } from '../../dev/stack/command';
import { loopbackHost, startHttpServer } from '../../dev/stack/httpServer';
import { bucketName } from './s3';

/**
 * Starts a stand-in for S3's PutObject, CopyObject, GetObject, HeadObject and DeleteObjects, and
 * returns its URL. It checks no signature: the `seaweedfs` project uses a real server.
 */
export async function startMemoryS3(cleanup: CleanupStack): Promise<string> {
  const objects = new Map<string, Buffer>();

  function deleteObjects(requestXml: string): string {
    const keys = requestXml.match(/(?<=<Key>)[^<]+/g) ?? [];
    for (const key of keys) objects.delete(key);
    const results = keys.map((key) => `<Deleted><Key>${key}</Key></Deleted>`);
    return `<DeleteResult>${results.join('')}</DeleteResult>`;
  }

  /** `copySource` is `<bucket>/<key>`. Returns the status code. */
  function copyObject(copySource: string, key: string): number {
    const content = objects.get(copySource.slice(`${bucketName}/`.length));
    // SeaweedFS answers 400 here, and AWS 404.
    if (!content) return 400;
    objects.set(key, content);
    return 200;
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const key = String(request.url).slice(`/${bucketName}/`.length);
    const body = await buffer(request);
    response.setHeader('ETag', '"unused"');
    const copySource = request.headers['x-amz-copy-source'];
    if (copySource) {
      response.writeHead(copyObject(String(copySource), key)).end();
    } else if (request.method === 'PUT') {
      objects.set(key, body);
      response.end();
    } else if (request.method === 'POST') {
      response.end(deleteObjects(body.toString()));
    } else {
      const content = objects.get(key);
      response.writeHead(content ? 200 : 404, { 'Content-Length': content?.length ?? 0 });
      response.end(content);
    }
  }

  const port = await startHttpServer(cleanup, (request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  return `http://${loopbackHost}:${port}`;
}
