// SCAFFOLD
export function usePlaceNaming(): void {}
