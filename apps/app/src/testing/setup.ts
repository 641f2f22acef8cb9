import { HttpResponse, http } from 'msw';
import { setServerAddress } from '@/platform/server-address';
import { resetAudio } from './native/audio';
import { resetCamera } from './native/camera';
import { deviceFiles } from './native/files';
import { resetLock } from './native/kiosk-lock';
import { FakeSocket } from './native/socket';
import { resetStorage } from './native/storage';
import { SERVER, server } from './server';

jest.mock('../../modules/kiosk-lock', () => ({ kioskLock: require('./native/kiosk-lock').kioskLock }));
jest.mock('../../modules/printer-line', () => ({ printerLine: require('./native/tcp').printerLine }));
jest.mock('@shopify/react-native-skia', () => require('./native/skia').skia);
jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-audio', () => require('./native/audio').audio);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-file-system', () => require('./native/files').fileSystem);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-notifications', () => require('./native/notifications').notifications);
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-secure-store', () => require('./native/storage').secureStore);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-speech', () => require('./native/audio').speech);
jest.mock('expo-sqlite/kv-store', () => require('./native/storage').keyValueStore);
jest.mock('expo-video', () => ({
  useVideoPlayer: () => ({ addListener: () => ({ remove() {} }) }),
  VideoView: 'VideoView',
}));
jest.mock('react-native-tcp-socket', () => require('./native/tcp').tcpSocket);
jest.mock('react-native-vision-camera', () => require('./native/camera').visionCamera);

beforeAll(() => {
  server.listen();
  Object.defineProperty(globalThis, 'WebSocket', { value: FakeSocket, configurable: true, writable: true });
});

beforeEach(() => {
  server.resetHandlers(http.all('*', () => HttpResponse.error()));
  resetStorage();
  resetAudio();
  resetCamera();
  resetLock();
  deviceFiles.clear();
  FakeSocket.all = [];
  setServerAddress(SERVER);
});

afterAll(() => server.close());
