// SCAFFOLD
export interface Permissions {}
