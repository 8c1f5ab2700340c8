import type { Routes } from '../http/routes.ts';

export const taskRoutes: Routes = async () => {};
