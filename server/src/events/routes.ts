import type { Routes } from '../http/routes.ts';

export const eventRoutes: Routes = async () => {};
