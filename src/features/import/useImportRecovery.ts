// SCAFFOLD
export function useImportRecovery(): void {}
