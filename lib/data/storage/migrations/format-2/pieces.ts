export const migratePieces = (project: Record<string, unknown>): Record<string, unknown> => project;
