import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import type { PrepareRestoreResult } from '../../core/backup/prepareRestore';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FeatureRow } from '../../ui/FeatureRow';
import { FormScreen } from '../../ui/FormScreen';
import { PaddedCard } from '../../ui/PaddedCard';
import { InsufficientStorageBanner } from './InsufficientStorageBanner';

export type RestoreProblem = PrepareRestoreResult | { status: 'failed' };

const UNREADABLE_MESSAGES = {
  unreadable:
    'The file is damaged, incomplete or not a backup from this app. Nothing in your journal has changed.',
  newer_version:
    'It was made with a newer version. Update the app and try again. Nothing in your journal has changed.',
};

function ProblemBanner({ problem }: { problem: RestoreProblem }): ReactNode {
  switch (problem.status) {
    case 'unreadable':
    case 'newer_version':
      return (
        <Banner
          icon={FileX}
          tone="danger"
          title="This backup could not be read"
          message={UNREADABLE_MESSAGES[problem.status]}
        />
      );
    case 'insufficient_storage':
      return <InsufficientStorageBanner missingBytes={problem.missingBytes} />;
    case 'failed':
      return (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title="The backup could not be restored"
          message="Nothing in your journal has changed. Check that this phone has free space, then try again."
        />
      );
    default:
      return null;
  }
}

interface RestoreIntroductionProps {
  /** The outcome of the previous attempt. */
  problem: RestoreProblem | null;
  isPicking: boolean;
  onChoose: () => void;
}

export function RestoreIntroduction(props: RestoreIntroductionProps): ReactNode {
  const { problem, isPicking, onChoose } = props;
  return (
    <FormScreen
      title="Restore backup"
      description="Bring back a journal from a backup file, made on this phone or another."
      footer={
        <Button label="Choose backup" icon={FolderOpen} isBusy={isPicking} onPress={onChoose} />
      }
    >
      {problem && <ProblemBanner problem={problem} />}
      <PaddedCard>
        <FeatureRow
          icon={ShieldCheck}
          tone="route"
          title="Checked first"
          description="You see what the backup holds before anything changes."
        />
        <FeatureRow
          icon={ArchiveRestore}
          title="Replaces this journal"
          description="Stops and entries that are not in the backup are deleted."
        />
        <FeatureRow
          icon={SlidersHorizontal}
          title="Keeps this phone’s settings"
          description="Recording mode, app lock, name lookups and Plus stay as they are."
        />
      </PaddedCard>
    </FormScreen>
  );
}
