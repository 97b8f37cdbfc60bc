import { API_URL } from './addresses';

const API_PATTERN = `${API_URL}/**`;

function overrideOnLine() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('airplaneMode') !== 'true',
  });
}

/** Cuts or restores the connection. Unlike `setOffline`, it lets the app's own files load on a reload. */
export async function setAirplaneMode(page, isEnabled) {
  await (isEnabled ? page.route(API_PATTERN, (route) => route.abort()) : page.unroute(API_PATTERN));
  await page.addInitScript(overrideOnLine);
  await page.evaluate(overrideOnLine);
  await page.evaluate((value) => {
    sessionStorage.setItem('airplaneMode', value);
    navigator.connection.dispatchEvent(new Event('change'));
  }, String(isEnabled));
}
