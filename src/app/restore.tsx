export { RestoreScreen as default } from '../features/data/RestoreScreen';
