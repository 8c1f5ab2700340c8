import type { Routes } from '../http/routes.ts';

export const medicationRoutes: Routes = async () => {};
