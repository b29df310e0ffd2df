// SCAFFOLD
export function useEntryMaintenance(): void {}
