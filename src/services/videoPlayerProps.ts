// SCAFFOLD
export interface VideoPlayerProps {}
