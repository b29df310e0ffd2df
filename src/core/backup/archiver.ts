// SCAFFOLD
export interface Archiver {}
