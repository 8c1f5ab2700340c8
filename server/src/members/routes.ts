import type { Routes } from '../http/routes.ts';

export const memberRoutes: Routes = async () => {};
