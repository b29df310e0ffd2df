import type { Db } from '../database/database';
import { attachEntriesToStop } from '../entries/entryFiling';
import {
  editStop,
  excludeFromDetection,
  getStopInterval,
  saveStopEdit,
  type StopEditRequest,
  type StopEditResult,
} from './stopEdit';
import { toStopTimeColumns } from './stopTimeColumns';
import { validateStopTimes } from './validateStopTimes';

interface TimesRequest extends StopEditRequest {
  arrivedAtMs: number;
  /** When omitted, the stored departure stays, and an open stop stays open. */
  departedAtMs?: number;
}

/** Changes the arrival and departure. The stop keeps its entries, whatever their times. */
export function editStopTimes(db: Db, request: TimesRequest): Promise<StopEditResult> {
  const { stopId, nowMs } = request;
  return editStop(db, stopId, async (trx, stop) => {
    const departedAtMs = request.departedAtMs ?? stop.departure?.epochMs ?? null;
    const validation = await validateStopTimes(trx, { ...request, departedAtMs });
    if (validation.status === 'refused') return validation;

    // Detection would otherwise fill the time that the user removed with another stop.
    const { arrivedAtMs } = validation;
    const { startMs, endMs } = getStopInterval(stop, nowMs);
    if (arrivedAtMs > startMs) {
      await excludeFromDetection(trx, { startMs, endMs: Math.min(arrivedAtMs, endMs) });
    }
    if (departedAtMs !== null && departedAtMs < endMs) {
      await excludeFromDetection(trx, { startMs: Math.max(departedAtMs, startMs), endMs });
    }

    const columns = toStopTimeColumns({ arrivedAtMs, departedAtMs, timeZone: stop.timeZone });
    const result = await saveStopEdit(trx, request, columns);
    await attachEntriesToStop(trx, stopId);
    return result;
  });
}
