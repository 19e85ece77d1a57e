import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import './system.css';

interface SystemDialog<Result> {
  title: string;
  dismissLabel: string;
  renderContent: (close: (result: Result) => void) => ReactNode;
}

/** Shows what the operating system would draw over the app. Resolves to null when dismissed. */
export function showSystemDialog<Result>({
  title,
  dismissLabel,
  renderContent,
}: SystemDialog<Result>): Promise<Result | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system-surface system-dialog';
  dialog.ariaLabel = title;
  const root = createRoot(dialog);

  return new Promise(resolve => {
    const closeDialog = (result: Result | null): void => {
      dialog.remove();
      root.unmount();
      resolve(result);
    };
    dialog.oncancel = () => closeDialog(null);
    flushSync(() =>
      root.render(
        <>
          <header>
            <h2>{title}</h2>
            <button onClick={() => closeDialog(null)}>{dismissLabel}</button>
          </header>
          {renderContent(closeDialog)}
        </>,
      ),
    );
    dialog.showModal();
  });
}
