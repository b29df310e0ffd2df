export { HistoryImportScreen as default } from '../../features/import/HistoryImportScreen';
