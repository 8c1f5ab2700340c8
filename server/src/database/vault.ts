import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from 'node:crypto';

/** A column that holds `Fields` encrypted, as key id, nonce, tag and ciphertext in a row. */
export type Sealed<Fields> = Buffer & { readonly fields?: Fields };

export type Vault = {
  /** The row's id is bound in, so a value copied to another row does not open. */
  seal: <Fields>(rowId: string, fields: Fields) => Sealed<Fields>;
  open: <Fields>(row: { id: string; sealed: Sealed<Fields> }) => Fields;
  /** For a secret so short that a plain hash could be guessed. */
  keyedHash: (secret: string) => Buffer;
};

const CIPHER = 'aes-256-gcm';
const KEY_ID_BYTES = 4;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const TAG_START = KEY_ID_BYTES + NONCE_BYTES;
const TEXT_START = TAG_START + TAG_BYTES;

const idOf = (key: Buffer): Buffer =>
  createHash('sha256').update(key).digest().subarray(0, KEY_ID_BYTES);

/** The first key seals. Any of them opens. */
export const createVault = (keys: Buffer[]): Vault => {
  const [sealingKey] = keys;
  if (!sealingKey) throw new Error('DATA_KEYS holds no key');
  const sealingKeyId = idOf(sealingKey);
  const keysById = new Map(keys.map(key => [idOf(key).readUInt32BE(), key]));
  const hashingKey = createHmac('sha256', sealingKey).update('keyed hashes').digest();

  return {
    seal: (rowId, fields) => {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(rowId));
      const text = [cipher.update(JSON.stringify(fields)), cipher.final()];
      return Buffer.concat([sealingKeyId, nonce, cipher.getAuthTag(), ...text]);
    },
    open: ({ id, sealed }) => {
      const key = keysById.get(sealed.readUInt32BE());
      if (!key) throw new Error(`Row ${id} is sealed with a key that DATA_KEYS does not hold`);
      const nonce = sealed.subarray(KEY_ID_BYTES, TAG_START);
      const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
        .setAAD(Buffer.from(id))
        .setAuthTag(sealed.subarray(TAG_START, TEXT_START));
      const text = [decipher.update(sealed.subarray(TEXT_START)), decipher.final()];
      return JSON.parse(Buffer.concat(text).toString());
    },
    keyedHash: secret => createHmac('sha256', hashingKey).update(secret).digest(),
  };
};
