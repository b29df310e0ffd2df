import type { Db } from '../database/database';
import { countVisits } from '../places/countVisits';
import { findOrCreatePlace } from '../places/findOrCreatePlace';
import type { Stop } from './stop';
import {
  editStop,
  saveStopEdit,
  type StopEditRequest,
  type StopEditResult,
  type StopRefusal,
} from './stopEdit';

export const MAX_PLACE_NAME_LENGTH = 100;

export type RenameScope = 'every_visit' | 'this_visit';

/** Returns the name on one line, without surrounding or repeated white space. */
export function validatePlaceName(input: string): { status: 'valid'; name: string } | StopRefusal {
  const name = input.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (name === '') return { status: 'refused', reason: 'empty_name' };
  if ([...name].length > MAX_PLACE_NAME_LENGTH) {
    return { status: 'refused', reason: 'name_too_long' };
  }
  return { status: 'valid', name };
}

async function createPlaceForVisit(
  db: Db,
  stop: Stop,
  name: string,
  nowMs: number,
): Promise<string> {
  const { coordinate, source } = stop;
  const placeId = await findOrCreatePlace(db, { coordinate, source, name, nowMs });
  // A place with a typed name is never looked up, so it inherits the address.
  await db
    .updateTable('places')
    .set((eb) => ({
      street: eb.fn.coalesce('street', eb.val(stop.street)),
      locality: eb.fn.coalesce('locality', eb.val(stop.locality)),
      country_code: eb.fn.coalesce('country_code', eb.val(stop.countryCode)),
    }))
    .where('id', '=', placeId)
    .execute();
  return placeId;
}

export function renameStop(
  db: Db,
  request: StopEditRequest & { name: string; scope: RenameScope },
): Promise<StopEditResult> {
  return editStop(db, request.stopId, async (trx, stop) => {
    const validation = validatePlaceName(request.name);
    if (validation.status === 'refused') return validation;

    const { name } = validation;
    const needsOwnPlace =
      request.scope === 'this_visit' && (await countVisits(trx, stop.placeId)) > 1;
    const placeId = needsOwnPlace
      ? await createPlaceForVisit(trx, stop, name, request.nowMs)
      : stop.placeId;
    await trx
      .updateTable('places')
      .set({ name, name_state: 'user', updated_at: request.nowMs })
      .where('id', '=', placeId)
      .execute();
    return saveStopEdit(trx, request, { place_id: placeId });
  });
}
