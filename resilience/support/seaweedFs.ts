import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

import type { CleanupStack } from '../../dev/stack/command';
import { createTemporaryDirectory } from '../../dev/stack/files';
import { loopbackHost } from '../../dev/stack/httpServer';
import { requireProgram } from '../../dev/stack/programs';
import { findFreePort } from '../../dev/stack/stack';
import { waitUntil } from '../../dev/stack/waitUntil';
import { bucketName, s3Keys } from './s3';

const s3Config = {
  identities: [{ name: 'twofold', credentials: [s3Keys], actions: ['Admin', 'Read', 'Write'] }],
};

/** Starts SeaweedFS on loopback with an empty bucket, and returns the URL of its S3 gateway. */
export async function startSeaweedFs(cleanup: CleanupStack): Promise<string> {
  requireProgram('weed', 'Install SeaweedFS, or pass --project=core.');
  const directory = createTemporaryDirectory(cleanup);
  const configPath = path.join(directory, 's3.json');
  writeFileSync(configPath, JSON.stringify(s3Config));

  const [filerPort, s3Port] = [await findFreePort(), await findFreePort()];
  const portArguments = [`-filer.port=${filerPort}`, `-s3.port=${s3Port}`];
  for (const option of ['master.port', 'volume.port']) {
    portArguments.push(`-${option}=${await findFreePort()}`);
  }
  for (const component of ['master', 'volume', 'filer', 's3']) {
    const port = await findFreePort();
    portArguments.push(`-${component}.port.grpc=${port}`);
    // SeaweedFS creates this socket file outside its directory, and does not remove it.
    cleanup.defer(() => rmSync(`/tmp/seaweedfs-${component}-grpc-${port}.sock`, { force: true }));
  }
  const subprocess = execa(
    'weed',
    [
      'server',
      `-dir=${directory}`,
      `-ip=${loopbackHost}`,
      `-ip.bind=${loopbackHost}`,
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-volume.minFreeSpace=100MiB',
      `-filer.localSocket=${path.join(directory, 'filer.sock')}`,
      '-s3',
      `-s3.config=${configPath}`,
      `-s3.localSocket=${path.join(directory, 's3.sock')}`,
      '-s3.port.iceberg=0',
      ...portArguments,
    ],
    { cwd: directory, reject: false },
  );
  cleanup.defer(async () => {
    subprocess.kill('SIGKILL');
    await subprocess;
  });

  const s3Url = `http://${loopbackHost}:${s3Port}`;
  // The filer creates the bucket along with its first file.
  const probeUrl = `http://${loopbackHost}:${filerPort}/buckets/${bucketName}/probe`;
  await waitUntil('SeaweedFS to store a file', async () => {
    if (subprocess.exitCode !== null) throw new Error((await subprocess).stderr);
    const responses = await Promise.allSettled([
      fetch(`${s3Url}/status`),
      fetch(probeUrl, { method: 'PUT', body: 'probe' }),
    ]);
    return responses.every((response) => response.status === 'fulfilled' && response.value.ok);
  });
  return s3Url;
}
