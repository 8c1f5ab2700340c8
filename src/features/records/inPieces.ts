import type { TextStore } from '../../shared/device/json.ts';

/** At up to 3 bytes each, this stays well under the 2 MB that Android can read of one value. */
const PIECE_LENGTH = 200_000;

const ENDS_IN_HALF_AN_EMOJI = /[\ud800-\udbff]$/;

const countKey = (key: string): string => `${key}#pieces`;

const pieceKeys = (key: string, count: number): string[] =>
  Array.from({ length: count }, (_, place) => (place === 0 ? key : `${key}#${place}`));

const cut = (text: string): string[] => {
  if (text.length <= PIECE_LENGTH) return [text];
  const piece = text.slice(0, PIECE_LENGTH).replace(ENDS_IN_HALF_AN_EMOJI, '');
  return [piece, ...cut(text.slice(piece.length))];
};

/** Keeps a long value under several keys, each of which begins with the value's own. */
export const inPieces = (store: TextStore): TextStore => {
  const countPieces = async (keys: string[]): Promise<(key: string) => number> => {
    const counts = await store.getMany(keys.map(countKey));
    return key => Number(counts[countKey(key)] ?? 1);
  };

  const getMany: TextStore['getMany'] = async keys => {
    const countOf = await countPieces(keys);
    const keysOf = (key: string): string[] => pieceKeys(key, countOf(key));
    const pieces = await store.getMany(keys.flatMap(keysOf));
    const joined = (key: string): string =>
      keysOf(key)
        .map(pieceKey => pieces[pieceKey])
        .join('');
    return Object.fromEntries(keys.map(key => [key, joined(key) || null]));
  };

  const setMany: TextStore['setMany'] = async values => {
    const formerCountOf = await countPieces(Object.keys(values));
    const entries: Record<string, string> = {};
    for (const [key, text] of Object.entries(values)) {
      const pieces = cut(text);
      // Pieces that are no longer needed are emptied, not removed, so that it stays one write.
      const count = Math.max(pieces.length, formerCountOf(key));
      pieceKeys(key, count).forEach((pieceKey, place) => (entries[pieceKey] = pieces[place] ?? ''));
      if (count > 1) entries[countKey(key)] = String(count);
    }
    await store.setMany(entries);
  };

  return { getItem: async key => (await getMany([key]))[key] ?? null, getMany, setMany };
};
