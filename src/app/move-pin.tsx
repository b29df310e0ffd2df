export { MovePinScreen as default } from '../features/stop-detail/MovePinScreen';
