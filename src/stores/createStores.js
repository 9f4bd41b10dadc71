import { createPhotoPreparer } from '../services/photo/photoPreparer.js';
import { createApiKeyRepository } from '../services/storage/apiKeyRepository.js';
import { createPhotoStore } from '../services/storage/photoStore.js';
import { createReportRepository } from '../services/storage/reportRepository.js';
import { createSettingsRepository } from '../services/storage/settingsRepository.js';
import { createConfirmationStore } from './confirmationStore.js';
import { createFormStore } from './formStore.js';
import { createGenerationStore } from './generationStore.js';
import { createPdfStore } from './pdfStore.js';
import { createReportsStore } from './reportsStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createToastStore } from './toastStore.js';

export function createStores(services) {
  const { keyValueStore, fileSystem, network, reportClient } = services;
  const photoStore = createPhotoStore(fileSystem);

  const toast = createToastStore();
  const confirmation = createConfirmationStore();
  const settings = createSettingsStore({
    settingsRepository: createSettingsRepository(keyValueStore),
    apiKeyRepository: createApiKeyRepository(services),
    network,
    reportClient,
  });
  const reports = createReportsStore(
    createReportRepository({ keyValueStore, photoStore }),
  );
  const form = createFormStore({
    photoPreparer: createPhotoPreparer(services),
    photoStore,
  });
  const generation = createGenerationStore({
    network,
    reportClient,
    stores: { form, reports, settings },
  });
  const pdf = createPdfStore({
    documentSaver: services.documentSaver,
    fontLoader: services.fontLoader,
    photoStore,
    stores: { reports, settings, toast },
  });

  return { toast, confirmation, settings, reports, form, generation, pdf };
}
