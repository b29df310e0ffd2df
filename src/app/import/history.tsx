export { HistoryImportScreen as default } from '../../features/import/history/HistoryImportScreen';
