import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createServices } from '../services/createServices';
import { analyse, settle, TestPhone } from './TestPhone';

/** Runs something outside the screens, then lets what it starts, and what that renders, come to rest. */
export async function perform(action) {
  const result = await act(async () => action());
  await act(settle);
  await act(settle);
  return result;
}

export const press = (name, role = 'button') => perform(() => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));

export const openTab = name => perform(() => fireEvent.press(screen.getByLabelText(name)));

export const type = (label, text) => perform(() => fireEvent.changeText(screen.getByLabelText(label), text));

export async function launchApp(phone = new TestPhone()) {
  const app = createServices(phone.device);
  render(<App services={app} />);
  await act(settle);
  return { phone, app, settings: phone.backend.settings, balance: async () => (await phone.api.getAccount()).credits };
}

export async function signedInApp() {
  const launched = await launchApp();
  await press('Sign in');
  return launched;
}

export async function appOnReport() {
  const launched = await signedInApp();
  const adId = await perform(() => analyse(launched.app));
  await press(/iPhone 13/);
  return { ...launched, detail: async () => (await launched.phone.api.getAd({ adId })).detail };
}
