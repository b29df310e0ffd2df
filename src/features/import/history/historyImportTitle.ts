export const HISTORY_IMPORT_TITLE = 'Import history';
