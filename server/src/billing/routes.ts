import type { Routes } from '../http/routes.ts';

export const billingRoutes: Routes = async () => {};
