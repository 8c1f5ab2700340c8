export type DoseRoutes = {
  Medications: { childId?: string } | undefined;
  MedicationEditor: { childId: string; medicationId?: string };
  DoseHistory: { childId: string; medicationId?: string };
};
