import {createRoot} from 'react-dom/client';
import {App, createAppRuntime} from '../../src/app';
import {APP_START_MARK} from './appStartMark';
import {NotificationBanner} from './panel/NotificationBanner';
import {PreviewPanel} from './panel/PreviewPanel';
import {applyRequestedReset} from './platform/browserStorage';
import {createBrowserPlatform} from './platform/createBrowserPlatform';
import {installPreviewControls} from './previewControls';

/** Two tabs would write conflicting journals, so the newest one takes over. */
function acquireStorageLock(): Promise<void> {
  return new Promise(resolve => {
    navigator.locks
      .request('storage', {steal: true}, () => new Promise(() => resolve()))
      .catch(() => location.replace(createTakeoverPageUrl()));
  });
}

function createTakeoverPageUrl(): string {
  const text = 'The preview is now open in another tab.';
  return URL.createObjectURL(new Blob([text], {type: 'text/plain'}));
}

/** Text is measured on the first layout, as on a phone, where the fonts are part of the app. */
async function loadFonts() {
  await Promise.all([...document.fonts].map(font => font.load()));
}

export async function startPreview(): Promise<void> {
  const panelElement = window.frameElement?.ownerDocument.getElementById('panel');
  document.documentElement.classList.toggle('is-framed', Boolean(panelElement));

  await acquireStorageLock();
  await applyRequestedReset();
  const [platform] = await Promise.all([
    createBrowserPlatform(window.initialDeviceState),
    loadFonts(),
  ]);
  performance.mark(APP_START_MARK);
  const runtime = createAppRuntime(platform);
  const controls = installPreviewControls(platform, runtime);

  createRoot(document.getElementById('root')!).render(<App runtime={runtime} />);
  createRoot(document.getElementById('system-ui')!).render(
    <NotificationBanner scheduler={platform.notificationScheduler} />,
  );
  if (panelElement) {
    const container = document.createElement('div');
    panelElement.replaceChildren(container);
    createRoot(container).render(<PreviewPanel controls={controls} />);
  }
  window.preview = controls;
}
