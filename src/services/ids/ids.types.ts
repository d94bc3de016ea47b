export type IdGenerator = { generateId: () => string };
