// Photos in a bucket of any S3-compatible store, which several server processes can share.
import { AwsClient } from 'aws4fetch';
import { OutageError } from '../../utils/outages.js';

const TIMEOUT_MS = 8000;

export function createS3Store({ S3_URL, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }) {
  const client = new AwsClient({
    service: 's3',
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    retries: 2,
  });
  const bucketUrl = S3_URL.replace(/\/{1,9}$/, '');

  /** Resolves to the reply's bytes, or to undefined if the bucket has no such key. */
  async function call(method, key, init) {
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const response = await client.fetch(`${bucketUrl}/${key}`, { method, signal, ...init });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.ok) return bytes;
      const code = /<Code>(\w+)</.exec(bytes)?.[1];
      if (code === 'NoSuchKey' && method !== 'PUT') return undefined;
      throw new Error(`it answered ${response.status} ${code ?? response.statusText}`);
    } catch (error) {
      throw new OutageError(`The store at S3_URL failed: ${error.cause?.code ?? error.message}`);
    }
  }

  return {
    put: (key, body) => call('PUT', key, { body }),
    get: (key) => call('GET', key),
    remove: (key) => call('DELETE', key),
  };
}
