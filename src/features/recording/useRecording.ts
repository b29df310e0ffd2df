// SCAFFOLD
export function useRecording(): void {}
