export type Crypto = {
  createUuid: () => string;
  /** 16 cryptographically random bytes as hexadecimal text. */
  createSalt: () => Promise<string>;
  /** SHA-256 as hexadecimal text. */
  hashText: (text: string) => Promise<string>;
};
