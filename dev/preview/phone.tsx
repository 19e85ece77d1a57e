import { createRoot } from 'react-dom/client';
import { version } from '../../package.json';
import { App } from '../../src/App';
import { ACCOUNT_KEY } from '../../src/store/persistence/storageKeys';
import { browserAdapters } from './adapters/browserAdapters';
import { updateDeviceState } from './deviceState';
import './phone.css';
import { API_PATH, type LaunchOptions } from './protocol';
import { getRootElement } from './rootElement';
import { MailNotification } from './system/MailNotification';

async function applyLaunchOptions(): Promise<void> {
  const fragment = decodeURIComponent(window.location.hash.slice(1));
  const { account, device = {} }: LaunchOptions = JSON.parse(fragment || '{}');
  // A reload must start from what the app has stored since.
  window.history.replaceState(null, '', window.location.pathname);
  updateDeviceState(device);
  if (account) {
    await browserAdapters.storage.setMany({ [ACCOUNT_KEY]: JSON.stringify(account) });
  }
}

export async function mountPhone(): Promise<void> {
  document.documentElement.classList.toggle('framed', window.parent !== window);
  window.updateDeviceState = updateDeviceState;
  // A phone has its fonts before the first layout.
  await Promise.all([applyLaunchOptions(), ...[...document.fonts].map(font => font.load())]);
  const config = { apiUrl: window.location.origin + API_PATH, appVersion: version };
  createRoot(getRootElement()).render(
    <>
      <App adapters={browserAdapters} config={config} />
      <MailNotification />
    </>,
  );
}
