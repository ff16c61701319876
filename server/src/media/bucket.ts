import { createHash } from 'node:crypto';
import { addAbortSignal, type Readable } from 'node:stream';
import type { DeleteObjectsOutput, S3Client } from '@aws-sdk/client-s3';
import type { DriverContract } from 'flydrive/types';

const CONNECT_TIMEOUT_MS = 2000;
/** For a reply's headers, and then again for its body. */
const REPLY_TIMEOUT_MS = 4000;

/** Many stores know only this checksum, and delete nothing without it. Some refuse a request that has two. */
function sendContentMd5({ middlewareStack }: S3Client): void {
  middlewareStack.add(
    (next) => (call) => {
      const { headers, body } = call.request as { headers: Record<string, string>; body?: string | Uint8Array };
      for (const name of Object.keys(headers))
        if (/^x-amz-(sdk-)?checksum-/.test(name)) Reflect.deleteProperty(headers, name);
      if (body) headers['content-md5'] = createHash('md5').update(body).digest('base64');
      return next(call);
    },
    { step: 'build', priority: 'low' },
  );
}

/** The SDK's own deadline ends when the headers arrive. */
function timeOutBodies({ middlewareStack }: S3Client): void {
  middlewareStack.add(
    (next) => async (call) => {
      const result = await next(call);
      addAbortSignal(AbortSignal.timeout(REPLY_TIMEOUT_MS), (result.response as { body: Readable }).body);
      return result;
    },
    { step: 'deserialize', priority: 'low' },
  );
}

/** S3 lists the files that it could not delete inside a 200 answer, which flydrive does not read. */
function failOnUndeletedFiles({ middlewareStack }: S3Client): void {
  middlewareStack.add(
    (next) => async (call) => {
      const result = await next(call);
      const [refused] = (result.output as DeleteObjectsOutput).Errors ?? [];
      if (refused) throw Object.assign(new Error('The bucket did not delete every file.'), { code: refused.Code });
      return result;
    },
    { step: 'initialize' },
  );
}

/** The SDK is large, so only a server with a bucket loads it. */
export async function bucketDriver(url: URL, region: string): Promise<DriverContract> {
  const sdk = await import('@aws-sdk/client-s3');
  const { S3Driver } = await import('flydrive/drivers/s3');
  const client = new sdk.S3Client({
    endpoint: url.origin,
    region,
    credentials: { accessKeyId: decodeURIComponent(url.username), secretAccessKey: decodeURIComponent(url.password) },
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      requestTimeout: REPLY_TIMEOUT_MS,
      throwOnRequestTimeout: true,
    },
  });
  sendContentMd5(client);
  timeOutBodies(client);
  failOnUndeletedFiles(client);
  return new S3Driver({ client, bucket: url.pathname.slice(1), supportsACL: false, visibility: 'private' });
}
