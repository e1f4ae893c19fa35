import type { Crypto } from '@/services/crypto';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync, randomUUID } from 'expo-crypto';

const SALT_BYTES = 16;

async function createSalt(): Promise<string> {
  // The synchronous `getRandomBytes` can fall back to `Math.random` in development.
  const bytes = await getRandomBytesAsync(SALT_BYTES);
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export function createCrypto(): Crypto {
  return {
    createUuid: randomUUID,
    createSalt,
    hashText: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
