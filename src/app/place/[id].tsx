export { PlaceVisitsScreen as default } from '../../features/world/PlaceVisitsScreen';
