import { yieldToEventLoop } from '../async/yieldToEventLoop';
import type { Db } from '../database/database';
import { findCountryCode, listCountries } from '../geo/countries';

/** Small enough that the boundary searches of one batch do not block a frame for long. */
const BATCH_SIZE = 20;

/**
 * Sets the country of each place that has none from the bundled boundaries. The boundaries are
 * loaded only if such a place exists.
 */
export async function fillCountryCodes(db: Db): Promise<void> {
  for (;;) {
    const places = await db
      .selectFrom('places')
      .select(['id', 'lat', 'lon'])
      .where('country_code', 'is', null)
      .where('is_country_checked', '=', 0)
      .limit(BATCH_SIZE)
      .execute();
    if (places.length === 0) return;

    // The first call loads the boundaries, which takes too long to share a task with the searches.
    listCountries();
    await yieldToEventLoop();

    const results = places.map((place) => ({
      ...place,
      countryCode: findCountryCode({ latitude: place.lat, longitude: place.lon }),
    }));
    await db.transaction().execute(async (trx) => {
      for (const { id, lat, lon, countryCode } of results) {
        await trx
          .updateTable('places')
          .set({ country_code: countryCode, is_country_checked: 1 })
          // A name lookup can set the country, and the user can move the place, in the meantime.
          .where((eb) => eb.and({ id, lat, lon, country_code: null }))
          .execute();
      }
    });
  }
}
