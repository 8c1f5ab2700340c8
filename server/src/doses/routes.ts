import type { Routes } from '../http/routes.ts';

export const doseRoutes: Routes = async () => {};
