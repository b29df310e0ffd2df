// SCAFFOLD
export interface SearchTables {}
