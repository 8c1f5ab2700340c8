export const restores = `
-- Which copy of the database the phones' revisions come from. A dump's row names another copy than
-- the one it is restored into. Being unlogged, the table is empty in a standby or a disk snapshot.
create unlogged table known_copy (
  is_only_row boolean primary key default true check (is_only_row),
  identity text not null
);
`;
