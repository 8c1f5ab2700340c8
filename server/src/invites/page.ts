import type { Routes } from '../http/routes.ts';

export const invitePageRoutes: Routes = async () => {};
