import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { exportGpx, GPX_MIME_TYPE } from '../../core/export/exportGpx';
import type { JobOptions } from '../../core/storage/job';
import type { DayRange } from '../../core/time/days';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { getPastMonth } from '../day-range/getPastMonth';
import { JobProgressScreen, type JobStep } from '../jobs/JobProgressScreen';
import { useJob } from '../jobs/useJob';
import { ExportedFileCard } from './ExportedFileCard';
import { GpxRangeForm } from './GpxRangeForm';
import { useShareFile } from './useShareFile';

const STEPS: JobStep<'writing'>[] = [
  { phase: 'writing', label: 'Writing stops and routes', weight: 1 },
];

export function ExportGpxScreen(): ReactNode {
  const { database, fileStore, clock } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const [range, setRange] = useState(() => getPastMonth(today));
  const sharing = useShareFile(GPX_MIME_TYPE);
  const { state, start, cancel, reset } = useJob(
    (jobRange: DayRange, options: JobOptions<'writing'>) =>
      exportGpx({ db: database.db, fileStore, clock }, jobRange, options),
  );

  if (state.status === 'running') {
    return (
      <JobProgressScreen
        title="Export GPX"
        description="Several years can take a minute or two."
        activity="exporting"
        steps={STEPS}
        progress={state.progress}
        onCancel={cancel}
      />
    );
  }

  const result = state.status === 'finished' ? state.result : null;
  if (result?.status === 'exported') {
    return (
      <FormScreen
        title="GPX file ready"
        description="Anyone who gets this file can see where you were on these days."
        footer={
          <>
            <Button
              label="Save or share"
              icon={Share}
              isBusy={sharing.isPending}
              onPress={() => sharing.mutate(result.path)}
            />
            <Button label="Choose other days" variant="secondary" onPress={reset} />
          </>
        }
      >
        <ExportedFileCard
          path={result.path}
          details={[
            formatter.formatCount(result.waypointCount, 'stop'),
            formatter.formatCount(result.segmentCount, 'day of routes', 'days of routes'),
            formatter.formatBytes(result.sizeBytes),
          ]}
        />
      </FormScreen>
    );
  }

  return (
    <GpxRangeForm
      range={range}
      banner={
        <>
          {result?.status === 'empty' && (
            <Banner
              icon={CalendarOff}
              title="Nothing recorded on these days"
              message="Choose other days and try again."
            />
          )}
          {state.status === 'failed' && (
            <Banner
              icon={CircleAlert}
              tone="danger"
              title="The file could not be created"
              message="Check that this phone has free space, or choose fewer days."
            />
          )}
        </>
      }
      onChange={(nextRange) => {
        reset();
        setRange(nextRange);
      }}
      onSubmit={() => start(range)}
    />
  );
}
