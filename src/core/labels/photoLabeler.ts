// SCAFFOLD
export interface PhotoLabeler {}
