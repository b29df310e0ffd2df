export { BackupScreen as default } from '../features/data/BackupScreen';
