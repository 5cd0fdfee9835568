import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  AppState,
  BackHandler,
  Dimensions,
  type AppStateStatus,
} from 'react-native';
import App from '../App';
import type { AppData } from '../src/domain/appData';
import type { PageRoutes } from '../src/navigation/routes';
import { writeInitialData } from '../src/storage/generations';
import { createAppStore } from '../src/store/createAppStore';
import type { StoreState } from '../src/store/types';
import type { IsoDate } from '../src/utils/dates';
import { buildAppData } from './factories';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';

/** Noon on Sunday 10 January 2027 in the time zone of the tests. */
const DEFAULT_NOW = '2027-01-10T15:00:00.000Z';
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

interface RenderOptions {
  /** The stored data. Without it, the app starts from what `services.storage` holds. */
  data?: Partial<AppData>;
  initialTab?: keyof PageRoutes | 'Settings';
  now?: string;
  services?: FakeServices;
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<
  Parameters<typeof BackHandler.addEventListener>[1]
>();

function subscribe<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** Renders the real App with fake services and fake timers, and waits for hydration. */
export async function renderApp({
  data,
  initialTab = 'Notes',
  now = DEFAULT_NOW,
  services = createFakeServices(),
}: RenderOptions = {}) {
  if (data) {
    await writeInitialData(services.storage, buildAppData(data));
  }
  jest.useFakeTimers({ now: new Date(now) });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) =>
      subscribe(appStateListeners, listener),
    );
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) =>
      subscribe(backListeners, listener),
    );

  const user = userEvent.setup();
  await render(<App services={services} />);
  const tab = await screen.findByRole('tab', { name: initialTab });
  if (initialTab !== 'Notes') {
    await user.press(tab);
  }
  return { user, services };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppStatus(status: AppStateStatus): Promise<void> {
  await act(() => appStateListeners.forEach(listener => listener(status)));
  await advanceTime(0);
}

export async function pressHardwareBack(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  await act(
    () => void [...backListeners].reverse().some(listener => listener(event)),
  );
}

/** Selects `date` in the open date picker. */
export async function pickDate(date: IsoDate): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Date picker'), date);
}

/** Sends the app to the background, ends it, and launches it on the same storage. */
export async function relaunchApp(
  services: FakeServices,
  options: Pick<RenderOptions, 'initialTab' | 'now'> = {},
) {
  await setAppStatus('background');
  await screen.unmount();
  return renderApp({ now: new Date().toISOString(), ...options, services });
}

/** Returns the data that a launch would load now. */
export async function readStoredData(
  services: FakeServices,
): Promise<StoreState> {
  await advanceTime(0);
  const store = createAppStore(services.storage);
  const hydration = store.getState().hydrate();
  await advanceTime(0);
  await hydration;
  return store.getState();
}
