import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { updateSettings } from '../../core/settings/settings';
import { requestAlwaysAccess } from '../../core/tracking/permissions';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { RecordingHelpSheet } from './RecordingHelpSheet';
import { PROBLEM_SUMMARIES } from './recordingProblems';
import { useRecordingStatus } from './useRecordingStatus';

/** Says why recording is impaired and offers the remedy. It renders nothing when all is well. */
export function RecordingBanner(): ReactNode {
  const { database, permissions } = useServices();
  const status = useRecordingStatus();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const turnOn = useMutation({
    mutationFn: () => updateSettings(database.db, { tracking_mode: 'lowpower' }),
  });
  const requestAccess = useMutation({ mutationFn: () => requestAlwaysAccess(permissions) });

  if (!status?.problem) return null;
  const { problem, permission } = status;
  const { actionLabel, ...summary } = PROBLEM_SUMMARIES[problem];

  function resolveProblem(): void {
    if (problem === 'off') turnOn.mutate();
    else if (problem === 'denied' && permission.access === 'undetermined') requestAccess.mutate();
    else setIsHelpVisible(true);
  }

  return (
    <>
      <Banner {...summary} action={{ label: actionLabel, onPress: resolveProblem }} />
      {problem !== 'off' && (
        <RecordingHelpSheet
          problem={problem}
          isVisible={isHelpVisible}
          onClose={() => setIsHelpVisible(false)}
        />
      )}
    </>
  );
}
