export { ExportGpxScreen as default } from '../features/data/ExportGpxScreen';
