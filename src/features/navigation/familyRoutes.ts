export type FamilyRoutes = {
  SignIn: undefined;
  CreateFamily: undefined;
  FamilyLoading: undefined;
  Family: undefined;
  Children: undefined;
  ChildEditor: { childId?: string };
  Members: undefined;
  Invite: undefined;
  Subscription: undefined;
  Account: undefined;
};
