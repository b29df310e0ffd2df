import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import type { VideoPlayerProps } from '../services/videoPlayerProps';

export function ExpoVideoPlayer({ uri, onError, style }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return <VideoView player={player} nativeControls contentFit="contain" style={style} />;
}
