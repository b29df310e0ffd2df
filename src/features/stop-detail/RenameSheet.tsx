import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { assignStopToPlace } from '../../core/stops/assignStopToPlace';
import { renameStop, type RenameScope } from '../../core/stops/renameStop';
import { useFormatter } from '../../services/LocaleContext';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { StopSheetProps } from './stopSheet';
import { useStopEdit } from './useStopEdit';

export function RenameSheet({ detail, isVisible, onClose }: StopSheetProps): ReactNode {
  const { stop, visitCount, knownPlaces } = detail;
  const formatter = useFormatter();
  // The typed name outlives a dismissal of the sheet, so a stray tap loses nothing.
  const [typedName, setTypedName] = useState<string | null>(null);
  const [scope, setScope] = useState<RenameScope>('every_visit');
  const edit = useStopEdit(() => {
    onClose();
    setTypedName(null);
    setScope('every_visit');
  });
  const name = typedName ?? stop.placeName ?? '';
  const everyVisitLabel =
    visitCount === 2 ? 'Both visits' : `All ${formatter.formatCount(visitCount, 'visit')}`;

  function saveName(): void {
    edit.submit((db, nowMs) => renameStop(db, { stopId: stop.id, name, scope, nowMs }));
  }

  function assignToPlace(placeId: string): void {
    edit.submit((db, nowMs) => assignStopToPlace(db, { stopId: stop.id, placeId, nowMs }));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Name this place"
      onClose={onClose}
      footer={<Button label="Save name" isBusy={edit.isPending} onPress={saveName} />}
    >
      <TextField
        label="Name"
        placeholder="Home, Work, the corner café…"
        value={name}
        error={edit.errorMessage}
        // The keyboard would hide the nearby places.
        autoFocus={knownPlaces.length === 0}
        autoCapitalize="words"
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setTypedName(text);
          edit.clearError();
        }}
        // With several visits, the return key only hides the keyboard to reveal the question.
        onSubmitEditing={visitCount > 1 ? undefined : saveName}
      />
      {visitCount > 1 && (
        <View style={styles.scope}>
          <Text variant="label" color="textSecondary">
            Is this name for every visit, or only this one?
          </Text>
          <SegmentedControl
            label="Visits to rename"
            value={scope}
            onChange={setScope}
            options={[
              { value: 'every_visit', label: everyVisitLabel },
              { value: 'this_visit', label: 'Only this visit' },
            ]}
          />
        </View>
      )}
      {knownPlaces.length > 0 && (
        <View>
          <Text variant="overline" role="heading" style={styles.nearbyTitle}>
            Or was it a place nearby?
          </Text>
          {knownPlaces.map((place) => (
            <ListRow
              key={place.id}
              icon={MapPin}
              title={place.displayName}
              subtitle={formatter.formatCount(place.visitCount, 'visit')}
              value={formatter.formatDistance(place.distanceMeters)}
              trailing={null}
              onPress={() => assignToPlace(place.id)}
              style={styles.nearbyRow}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scope: { gap: 6 },
  nearbyTitle: { marginTop: 8, marginBottom: 4 },
  nearbyRow: { paddingHorizontal: 0, paddingVertical: 8 },
});
