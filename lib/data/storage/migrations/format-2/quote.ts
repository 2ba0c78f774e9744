export const migrateQuote = (project: Record<string, unknown>): Record<string, unknown> => project;

export const migratePrices = (prices: Record<string, unknown>[]): Record<string, unknown>[] => prices;
