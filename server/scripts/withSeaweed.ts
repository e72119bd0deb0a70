// Runs a command beside a throwaway SeaweedFS on loopback. TEST_S3_SETTINGS holds the server's S3_* settings for it, as JSON.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { freePort, runGivenCommand } from './throwaway.ts';

const [bucket, accessKey, secretKey] = ['media', 'test-access-key', 'test-secret-key'];
const START_ATTEMPTS = 120;

async function createBucket(endpoint: string): Promise<void> {
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  for (let attempt = 0; attempt < START_ATTEMPTS; attempt++) {
    if (await client.createBucket({ Bucket: bucket }).catch(() => sleep(500))) return;
  }
  throw new Error('SeaweedFS did not start');
}

const folder = mkdtempSync(join(tmpdir(), 'analyser-s3-'));
writeFileSync(
  join(folder, 's3.json'),
  JSON.stringify({ identities: [{ name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] }] })
);

const port = await freePort();
const flags = [
  '-dir=.',
  '-ip=127.0.0.1',
  '-ip.bind=127.0.0.1',
  '-master.telemetry=false',
  '-master.volumeSizeLimitMB=64',
  '-volume.max=32',
];
flags.push(
  '-s3',
  '-s3.config=s3.json',
  `-s3.port=${port}`,
  '-s3.port.iceberg=0',
  '-s3.localSocket=s3.sock',
  '-filer.localSocket=filer.sock'
);
for (const part of ['master', 'volume', 'filer']) flags.push(`-${part}.port=${await freePort()}`);
for (const part of ['master', 'volume', 'filer', 's3']) flags.push(`-${part}.port.grpc=${await freePort()}`);

const weed = spawn('weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });
const stopped = once(weed, 'close');
try {
  const settings = {
    S3_ENDPOINT: `http://127.0.0.1:${port}`,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  await createBucket(settings.S3_ENDPOINT);
  await runGivenCommand({ TEST_S3_SETTINGS: JSON.stringify(settings) });
} finally {
  weed.kill('SIGKILL');
  await stopped;
  rmSync(folder, { recursive: true });
}
