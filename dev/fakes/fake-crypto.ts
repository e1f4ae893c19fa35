import type { Crypto } from '@/services/crypto';

function createRandomHex(length: number): string {
  return Array.from({ length }, () => Math.floor(Math.random() * 16).toString(16)).join('');
}

/** FNV-1a. It is not a secure hash, but it is synchronous, so a scenario can store a PIN before the first render. */
export function computeFakeHash(text: string): string {
  const hash = [...text].reduce((value, character) => Math.imul(value ^ character.charCodeAt(0), 0x01000193), 0x811C9DC5);
  return (hash >>> 0).toString(16);
}

export const fakeCrypto: Crypto = {
  createUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x+/g, digits => createRandomHex(digits.length)),
  createSalt: async () => createRandomHex(32),
  hashText: async text => computeFakeHash(text),
};
