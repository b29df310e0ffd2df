/** The OS stores these names across updates of the app, so they must not change. */
export const LOCATION_UPDATES_TASK = 'location-updates';
export const EXIT_REGION_TASK = 'exit-region';
