export { StopDetailScreen as default } from '../../features/stop-detail/StopDetailScreen';
