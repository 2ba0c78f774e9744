export const migrateSlabs = (project: Record<string, unknown>): Record<string, unknown> => project;
