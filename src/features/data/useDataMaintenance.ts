// SCAFFOLD
export function useDataMaintenance(): void {}
