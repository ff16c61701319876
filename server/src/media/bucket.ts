import type { DeleteObjectsOutput } from '@aws-sdk/client-s3';
import type { DriverContract } from 'flydrive/types';

/** The SDK is large, so only a server with a bucket loads it. */
export async function bucketDriver(url: URL, region: string): Promise<DriverContract> {
  const { S3Client } = await import('@aws-sdk/client-s3');
  const { S3Driver } = await import('flydrive/drivers/s3');
  const client = new S3Client({
    endpoint: url.origin,
    region,
    credentials: { accessKeyId: decodeURIComponent(url.username), secretAccessKey: decodeURIComponent(url.password) },
    forcePathStyle: true,
    requestHandler: { connectionTimeout: 2000, requestTimeout: 4000, throwOnRequestTimeout: true },
  });
  // S3 lists the files that it could not delete inside a 200 answer, which flydrive does not read.
  client.middlewareStack.add(
    (next) => async (request) => {
      const result = await next(request);
      const [refused] = (result.output as DeleteObjectsOutput).Errors ?? [];
      if (refused) throw Object.assign(new Error('The bucket did not delete every file.'), { code: refused.Code });
      return result;
    },
    { step: 'initialize' },
  );
  return new S3Driver({ client, bucket: url.pathname.slice(1), supportsACL: false, visibility: 'private' });
}
