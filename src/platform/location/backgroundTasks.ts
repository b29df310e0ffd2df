import { GeofencingEventType, type LocationObject, type LocationRegion } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { getSettings } from '../../core/settings/settings';
import { SECOND_MS } from '../../core/time/durations';
import { createPointThinner } from '../../core/tracking/pointThinner';
import type { RecordingContext } from '../../core/tracking/recordingContext';
import { recordLocationEvents, recordPoints } from '../../core/tracking/recordPoints';
import { moveExitRegion } from './exitRegion';
import { getFreshPoint, toLocationPoint } from './fixes';
import { EXIT_REGION_TASK, LOCATION_UPDATES_TASK } from './taskNames';

/** Android ends a task after 15 seconds. */
const EXIT_FIX_TIMEOUT_MS = 8 * SECOND_MS;

/** An error event has the data `{}`. The permission that caused it is read on the next foreground. */
type LocationTaskData = { locations?: LocationObject[] };
type ExitRegionTaskData = { eventType?: GeofencingEventType; region?: LocationRegion };

/** Call it at module scope of the entry point: a headless start mounts no component. */
export function defineBackgroundTasks(context: RecordingContext): void {
  const { db, clock } = context;
  const isDistinctPoint = createPointThinner();

  defineTask<LocationTaskData>(LOCATION_UPDATES_TASK, async ({ data: { locations = [] } }) => {
    const points = locations.map(toLocationPoint);
    const lastPoint = points.at(-1);
    if (lastPoint === undefined) return;

    const isDetailed = (await getSettings(db)).tracking_mode === 'detailed';
    const keptPoints = isDetailed ? points.filter(isDistinctPoint) : points;
    if (keptPoints.length === 0) return;
    await recordPoints(context, keptPoints);
    if (Platform.OS === 'android') await moveExitRegion(clock, lastPoint);
  });

  defineTask<ExitRegionTaskData>(EXIT_REGION_TASK, async ({ data: { eventType, region } }) => {
    if (eventType !== GeofencingEventType.Exit || region === undefined) return;
    // The event has neither a time nor a fix.
    const { latitude, longitude } = region;
    await recordLocationEvents(context, [
      { kind: 'region_exit', recordedAtMs: clock.getNowMs(), latitude, longitude },
    ]);

    const point = await getFreshPoint(clock, EXIT_FIX_TIMEOUT_MS);
    if (point === null) return;
    await recordPoints(context, [point]);
    await moveExitRegion(clock, point);
  });
}
