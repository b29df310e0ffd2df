export { DeleteAllScreen as default } from '../features/data/DeleteAllScreen';
