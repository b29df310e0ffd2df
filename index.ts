import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';
import { watchBackupReminder } from './src/core/backup/backupReminder';
import { deleteAbandonedMedia } from './src/platform/abandonedMedia';
import { createPhoneServices } from './src/platform/createPhoneServices';
import { defineBackgroundTasks } from './src/platform/location/backgroundTasks';
import { Root } from './src/root';

const services = createPhoneServices();

// A headless start evaluates this module without mounting `App`.
defineBackgroundTasks({ db: services.database.db, clock: services.clock });
watchBackupReminder(services);
void deleteAbandonedMedia(services.database.db);

function App(): ReactNode {
  return createElement(Root, { services });
}

registerRootComponent(App);
