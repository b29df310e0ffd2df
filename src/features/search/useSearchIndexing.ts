// SCAFFOLD
export function useSearchIndexing(): void {}
