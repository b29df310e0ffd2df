// SCAFFOLD
export interface MapViewProps {}
