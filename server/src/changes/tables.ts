import type { Deletion } from '@twinporch/domain';

export type ChangeTables = {
  deletions: {
    familyId: string;
    revision: number;
    kind: Deletion['kind'];
    recordId: string;
    childIds: string[];
    userIds: string[];
  };
};
