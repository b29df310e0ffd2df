// SCAFFOLD
export interface MediaPicker {}
