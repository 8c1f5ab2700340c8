export type FamilyRoutes = {
  SignIn: undefined;
  CreateFamily: undefined;
  FamilyLoading: undefined;
  Family: undefined;
  FamilySettings: undefined;
  Children: undefined;
  ChildEditor: { childId?: string };
  Members: undefined;
  Member: { userId: string };
  Invite: undefined;
  Subscription: undefined;
  Account: undefined;
};
