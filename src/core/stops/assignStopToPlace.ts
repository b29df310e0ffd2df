import type { Db } from '../database/database';
import { editStop, saveStopEdit, type StopEditRequest, type StopEditResult } from './stopEdit';

/** Makes the stop a visit of another place. The stop keeps its own coordinate. */
export function assignStopToPlace(
  db: Db,
  request: StopEditRequest & { placeId: string },
): Promise<StopEditResult> {
  return editStop(db, request.stopId, async (trx) => {
    const place = await trx
      .selectFrom('places')
      .select('id')
      .where('id', '=', request.placeId)
      .executeTakeFirst();
    if (place === undefined) return { status: 'refused', reason: 'place_not_found' };
    return saveStopEdit(trx, request, { place_id: place.id });
  });
}
