export { AddStopScreen as default } from '../features/add-stop/AddStopScreen';
