// Uses the rendered app as a person would, on a fake phone.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createEngine } from '../../includes/state/Engine';
import { ADDRESS, createPhone, settle } from './fakePhone';

/** Does something, then lets the app finish what that started. */
export async function perform(action = () => {}) {
  await act(async () => {
    action();
    await settle();
  });
  await act(settle);
}

export async function openApp(phone) {
  render(<App engine={createEngine(phone)} />);
  await perform();
  return phone;
}

export function reopenApp(phone) {
  screen.unmount();
  return openApp(phone);
}

export const tap = (name, role = 'button') =>
  perform(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
export const openTab = name =>
  perform(() => fireEvent.press(screen.getByLabelText(new RegExp(`^${name}(, tab.*)?$`))));
export const type = (label, text) => perform(() => fireEvent.changeText(screen.getByLabelText(label), text));
export const wait = span => perform(() => jest.advanceTimersByTime(span));
export const setSwitch = isOn => perform(() => fireEvent(screen.getByRole('switch'), 'valueChange', isOn));

export const pickTime = (label, clock) =>
  perform(() => fireEvent(screen.getByLabelText(label), 'valueChange', {}, new Date(`2020-01-02T${clock}Z`)));

export function expectText(...texts) {
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export const expectNoText = text => expect(screen.queryAllByText(text)).toHaveLength(0);

export async function openLinkedApp(events, phone = createPhone()) {
  phone.publish(events);
  await openApp(phone);
  await type('Roster address', ADDRESS);
  await tap('Save');
  return phone;
}

export async function openDuty(name) {
  await openTab('Schedule');
  await tap(name);
}

export async function openTool(name, phone) {
  await openLinkedApp([], phone);
  await openTab('Duty');
  await tap(name);
}
