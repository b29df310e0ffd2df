// SCAFFOLD
export interface ImageProcessor {}
