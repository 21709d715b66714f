import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/device';

interface Permission {
  status(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const STATUS_OF = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'askable',
  default: 'askable',
} as const;

const camera: Permission = {
  async status() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return STATUS_OF[state];
  },
  // A browser asks only when the camera is opened.
  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      const refused =
        error instanceof DOMException && error.name === 'NotAllowedError';
      return refused ? 'blocked' : 'unavailable';
    }
  },
};

// Safari on an iPhone has notifications only once the app is on the home screen.
const canNotify = 'Notification' in window;

const notifications: Permission = {
  status: async () =>
    canNotify ? STATUS_OF[Notification.permission] : 'unavailable',
  request: async () =>
    canNotify
      ? STATUS_OF[await Notification.requestPermission()]
      : 'unavailable',
};

const byName: Record<PermissionName, Permission> = { camera, notifications };

export const permissions: Permissions = {
  status: name => byName[name].status(),
  request: name => byName[name].request(),
};
