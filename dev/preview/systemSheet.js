import { createRoot } from 'react-dom/client';

/**
 * Shows a sheet over the phone in place of a system screen. renderContent
 * receives close(result), and the promise resolves to that result.
 */
export function showSystemSheet(title, renderContent) {
  const container = document.createElement('div');
  container.className = 'sheet-backdrop';
  document.body.append(container);
  const root = createRoot(container);

  return new Promise(resolve => {
    function close(result) {
      root.unmount();
      container.remove();
      resolve(result);
    }
    root.render(
      <section role="dialog" aria-label={title} className="sheet">
        <h2>{title}</h2>
        {renderContent(close)}
        <button className="button" onClick={() => close(null)}>
          Close
        </button>
      </section>,
    );
  });
}
