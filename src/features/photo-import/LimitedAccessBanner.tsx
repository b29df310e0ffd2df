import { useMutation } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { useShowToast } from '../../ui/Toast';

export function LimitedAccessBanner({ onSelected }: { onSelected: () => void }): ReactNode {
  const { photoLibrary } = useServices();
  const showToast = useShowToast();
  const selection = useMutation({
    mutationFn: () => photoLibrary.selectMorePhotos(),
    onSuccess: onSelected,
    onError: () => showToast('Your photos could not be opened. Try again.'),
  });

  return (
    <Banner
      icon={Images}
      title="Selected photos only"
      message="Only the photos you chose can be imported."
      action={{ label: 'Add photos', onPress: () => selection.mutate() }}
    />
  );
}
