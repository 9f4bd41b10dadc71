import { createStores } from '../../src/stores/createStores.js';
import { createTestServices } from './testServices.js';

/** Launches the stores without the UI. Each getter returns that store's current state. */
export async function launchStores(options) {
  const services = createTestServices(options);
  const stores = createStores(services);
  const app = { services, stores };
  for (const [name, store] of Object.entries(stores)) {
    Object.defineProperty(app, name, { get: store.getState });
  }
  await app.settings.loadSettings();
  await app.reports.loadSummaries();
  return app;
}

export async function fillFormStore(app, fields) {
  await app.form.pickPhoto();
  app.form.updateFields({
    roomType: 'kitchen',
    listingType: 'sale',
    priceBracket: 'mid',
    ...fields,
  });
}

export function waitForPendingPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
