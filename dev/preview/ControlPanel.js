import { TEST_KEYS, VALID_KEY } from '../provider/testKeys.js';

const SWITCH_LABELS = {
  isOffline: 'Offline',
  isGalleryDenied: 'Deny gallery access',
};
const SAMPLE_REPORT_COUNTS = [8, 30, 300, 3000];

export default function ControlPanel({
  services,
  switches,
  loadSampleHistory,
}) {
  async function loadSamples(reportCount) {
    await loadSampleHistory({ reportCount });
    window.location.reload();
  }

  // As after a reinstall, the next launch deletes the photos and the key.
  async function eraseData() {
    await services.keyValueStore.clear();
    window.location.reload();
  }

  return (
    <>
      <h2>StageBrief preview</h2>
      <p>
        These are the app’s real screens, but reports here are canned. A fake
        provider on this computer answers, and no AI looks at your photo.
      </p>
      <p>Any well-formed key works. Paste this one to start:</p>
      <code>{VALID_KEY}</code>

      <h3>Phone conditions</h3>
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            onChange={event => {
              switches[name] = event.target.checked;
            }}
          />{' '}
          {label}
        </label>
      ))}

      <h3>Sample history</h3>
      <div className="buttons">
        {SAMPLE_REPORT_COUNTS.map(reportCount => (
          <button
            key={reportCount}
            className="button"
            onClick={() => loadSamples(reportCount)}
          >
            Load {reportCount.toLocaleString('en-US')}
          </button>
        ))}
        <button className="button" onClick={eraseData}>
          Erase all data
        </button>
      </div>

      <h3>Test keys</h3>
      {Object.values(TEST_KEYS).map(({ key, description }) => (
        <p key={key}>
          {description}
          <code>{key}</code>
        </p>
      ))}
    </>
  );
}
