export const migrateDeliveries = (project: Record<string, unknown>): Record<string, unknown> => project;
