import type { ReactNode } from 'react';
import { ErrorState } from '../../ui/ErrorState';
import { FormScreen } from '../../ui/FormScreen';

interface ImportErrorScreenProps {
  title: string;
  onRetry: () => void;
}

/** For an import that rejected, so that it has no counts for `ImportResultScreen`. */
export function ImportErrorScreen({ title, onRetry }: ImportErrorScreenProps): ReactNode {
  return (
    <FormScreen title={title}>
      <ErrorState
        title="The import could not finish"
        message="Check that this phone has free space, then try again."
        onRetry={onRetry}
      />
    </FormScreen>
  );
}
