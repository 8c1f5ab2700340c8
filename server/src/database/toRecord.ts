import type { Sealed, Vault } from './vault.ts';

type StoredRow<Fields> = { id: string; revision: number; sealed: Sealed<Fields> };

/** A row as the API gives it out: its plain columns and its sealed fields, side by side. */
export const toRecord = <Row extends StoredRow<unknown>, Fields>(
  vault: Vault,
  row: Row & StoredRow<Fields>,
): Omit<Row, 'revision' | 'sealed'> & Fields => {
  const { revision, sealed, ...columns }: Row = row;
  return { ...columns, ...vault.open<Fields>(row) };
};
