// Session tokens and one-time codes. Only their hashes are stored.
import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(24).toString('base64url');

export const hashSecret = (secret) => hash('sha256', secret, 'base64url');
