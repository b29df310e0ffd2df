import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getDistanceMeters } from '../../core/geo/coordinate';
import type { StopDetail } from '../../core/stops/loadStopDetail';
import { getDominantStop, mergeStops } from '../../core/stops/mergeStops';
import type { Stop } from '../../core/stops/stop';
import { useFormatter } from '../../services/LocaleContext';
import { useNowMs } from '../../services/useClockValue';
import { Button } from '../../ui/Button';
import { joinPhrases } from '../../ui/joinPhrases';
import { RadioCard, RadioCardGroup } from '../../ui/RadioCard';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { EditError } from './EditError';
import { formatStopSpan } from './formatStopSpan';
import type { StopSheetProps } from './stopSheet';
import { useStopEdit } from './useStopEdit';

interface MergeOption {
  label: string;
  other: Stop;
  earlier: Stop;
  later: Stop;
  distanceMeters: number;
}

function listMergeOptions({ stop, previous, next }: StopDetail): MergeOption[] {
  return [
    previous && { label: 'The stop before', other: previous, earlier: previous, later: stop },
    next && { label: 'The stop after', other: next, earlier: stop, later: next },
  ]
    .filter((option) => option !== null)
    .map((option) => ({
      ...option,
      distanceMeters: getDistanceMeters(stop.coordinate, option.other.coordinate),
    }));
}

function MergeForm({ detail, onSaved }: { detail: StopDetail; onSaved: () => void }): ReactNode {
  const { stop } = detail;
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const options = listMergeOptions(detail);
  const [selectedStopId, setSelectedStopId] = useState(
    options.length === 1 ? options[0]?.other.id : undefined,
  );
  const selected = options.find(({ other }) => other.id === selectedStopId);
  const edit = useStopEdit((mergedStopId) => {
    onSaved();
    router.setParams({ id: mergedStopId });
  });

  function describeResult({ earlier, later }: MergeOption): string {
    const { displayName } = getDominantStop(earlier, later, nowMs);
    const span = formatStopSpan(formatter, { ...earlier, departure: later.departure }, stop.day);
    return `They become one stop at ${displayName}, ${span}, with the entries of both.`;
  }

  function mergeSelectedStop(): void {
    if (selected === undefined) return;
    const request = { stopId: stop.id, otherStopId: selected.other.id };
    edit.submit((db, currentMs) => mergeStops(db, { ...request, nowMs: currentMs }));
  }

  return (
    <>
      <RadioCardGroup label="Stop to merge with">
        {options.map(({ label, other, distanceMeters }) => (
          <RadioCard
            key={other.id}
            label={joinPhrases([label, `${formatter.formatDistance(distanceMeters)} away`])}
            title={other.displayName}
            subtitle={formatStopSpan(formatter, other, stop.day)}
            isSelected={other.id === selectedStopId}
            onSelect={() => setSelectedStopId(other.id)}
          />
        ))}
      </RadioCardGroup>
      <Text color="textSecondary" aria-live="polite">
        {selected
          ? describeResult(selected)
          : 'Choose the stop that was really part of this one. Every entry is kept.'}
      </Text>
      <EditError message={edit.errorMessage} />
      <Button
        label="Merge"
        isDisabled={selected === undefined}
        isBusy={edit.isPending}
        onPress={mergeSelectedStop}
      />
    </>
  );
}

export function MergeSheet({ detail, isVisible, onClose }: StopSheetProps): ReactNode {
  return (
    <Sheet isVisible={isVisible} title="Merge stops" onClose={onClose}>
      <MergeForm detail={detail} onSaved={onClose} />
    </Sheet>
  );
}
