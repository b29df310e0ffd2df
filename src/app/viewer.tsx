export { MediaViewerScreen as default } from '../features/media-viewer/MediaViewerScreen';
