import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TrailIllustration } from '../../ui/TrailIllustration';

export function UnknownLinkScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        illustration={<TrailIllustration />}
        title="This link leads nowhere"
        message="Other apps and web pages cannot open pages of your journal."
      >
        <Button label="Go to Log" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
