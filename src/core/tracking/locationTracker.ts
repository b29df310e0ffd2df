// SCAFFOLD
export interface LocationTracker {}
