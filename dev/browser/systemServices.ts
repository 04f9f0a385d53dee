import type { NotificationTarget } from '../../src/platform/notifications';
import type { Services } from '../../src/platform/services';
import { deviceStore, subscribeToDevice } from './deviceState';

const { getState, setState } = deviceStore;

export const linkListeners = new Set<(url: string) => void>();
export const pressListeners = new Set<(target: NotificationTarget) => void>();
export const backgroundTasks = new Set<() => Promise<void>>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function getNetworkState() {
  const { isAirplaneMode, isWifi } = getState();
  return { isConnected: !isAirplaneMode, isWifi: isWifi && !isAirplaneMode };
}

// Read at page load, so that a running app cannot take those of its next start.
const { launchUrl } = getState();
let { launchTarget } = getState();
setState({ launchUrl: null, launchTarget: null });

/** The services that are views of `deviceStore`. */
export const systemServices = {
  lifecycle: {
    isForeground: () => getState().isForeground,
    subscribe: listener =>
      subscribeToDevice(['isForeground'], state =>
        listener(state.isForeground),
      ),
  },
  network: {
    getState: async () => getNetworkState(),
    subscribe: listener =>
      subscribeToDevice(['isAirplaneMode', 'isWifi'], () =>
        listener(getNetworkState()),
      ),
  },
  backgroundScheduler: {
    async schedule(task) {
      backgroundTasks.add(task);
    },
  },
  location: {
    async getCurrentPosition() {
      const { position } = getState();
      if (!position) {
        throw new Error('The device has no position');
      }
      return position;
    },
  },
  permissions: {
    checkPermission: async name => getState().permissions[name],
    async requestPermission(name) {
      const { permissions, promptAnswer } = getState();
      if (permissions[name] === 'requestable') {
        setState({ permissions: { ...permissions, [name]: promptAnswer } });
      }
      return getState().permissions[name];
    },
    async openSettings() {
      setState({ settingsOpenCount: getState().settingsOpenCount + 1 });
    },
  },
  clipboard: {
    getText: async () => getState().clipboardText,
    setText(clipboardText) {
      setState({ clipboardText });
    },
  },
  shareSheet: {
    async shareText(text) {
      setState({ sharedTexts: [...getState().sharedTexts, text] });
    },
  },
  deepLinks: {
    getInitialUrl: async () => launchUrl,
    subscribe: listener => addListener(linkListeners, listener),
  },
  notificationPresenter: {
    async display(notification) {
      const others = getState().notifications.filter(
        ({ id }) => id !== notification.id,
      );
      setState({ notifications: [notification, ...others] });
    },
    onPress(listener) {
      if (launchTarget) {
        listener(launchTarget);
        launchTarget = null;
      }
      return addListener(pressListeners, listener);
    },
  },
} satisfies Partial<Services>;
