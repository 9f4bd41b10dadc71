import { createRoot } from 'react-dom/client';

import App from '../App.js';
import ControlPanel from './preview/ControlPanel.js';
import { createPreviewServices } from './preview/createPreviewServices.js';
import { loadSampleHistory } from './preview/loadSampleHistory.js';

async function startPreview() {
  const switches = { isOffline: false, isGalleryDenied: false };
  const services = await createPreviewServices(switches);

  // The browser scripts seed data and inject faults through this handle.
  window.preview = {
    services,
    switches,
    loadSampleHistory: options => loadSampleHistory(services, options),
  };

  createRoot(document.getElementById('phone')).render(
    <App services={services} />,
  );
  createRoot(document.getElementById('panel')).render(
    <ControlPanel {...window.preview} />,
  );
}

startPreview();
