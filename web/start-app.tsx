import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Device } from '../src/device';
import { createServices } from '../src/services';
import { createBrowserDevice } from './device';

function element(id: string): HTMLElement {
  const found = document.getElementById(id);
  if (!found) {
    throw new Error(`index.html has no #${id}`);
  }
  return found;
}

/** Starts the app on the browser's abilities, but for those handed in. */
export function startApp(abilities: Partial<Device> = {}): void {
  if (!window.isSecureContext) {
    const notice = element('insecure');
    notice.hidden = false;
    document.body.replaceChildren(notice);
    return;
  }
  element('insecure').remove();
  const device = { ...createBrowserDevice(), ...abilities };
  const services = createServices(device, location.origin);
  services.alerts.start();
  createRoot(element('root')).render(<App services={services} />);
}
