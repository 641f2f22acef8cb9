import { act, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { deviceCamera, renderUi } from '@/testing';
import { Camera, type CameraHandle } from './camera';
import { QrScanner } from './scanner';

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

afterEach(() => jest.useRealTimers());

test('a photo is a small unmirrored JPEG, and its native memory is freed', async () => {
  const camera = createRef<CameraHandle>();
  const onState = jest.fn();
  await renderUi(<Camera ref={camera} label="Camera" onState={onState} />);
  await waitFor(() => expect(onState).toHaveBeenLastCalledWith('ready'));
  expect(atob(await camera.current.capture())).toBe('jpg 480x640');
  expect(deviceCamera.undisposed).toBe(0);
});

test.each([
  ['denied', { allowed: false }],
  ['unavailable', { present: false }],
])('a camera that cannot be used is reported as %s', async (state, camera) => {
  jest.useFakeTimers();
  Object.assign(deviceCamera, camera);
  const onState = jest.fn();
  await renderUi(<Camera label="Camera" onState={onState} />);
  await pass(5000);
  expect(onState.mock.calls).toEqual([['starting'], [state]]);
});

test('a code is reported once while in view, and again after it has left', async () => {
  jest.useFakeTimers();
  const onCode = jest.fn();
  await renderUi(<QrScanner label="Scanner" onCode={onCode} />);
  for (const [code, ms] of [
    ['pass', 500],
    [null, 300],
    ['pass', 300],
    [null, 2700],
    ['pass', 300],
    ['other', 300],
  ] as const) {
    deviceCamera.code = code;
    await pass(ms);
  }
  expect(onCode.mock.calls).toEqual([['pass'], ['pass'], ['other']]);
  expect(deviceCamera.undisposed).toBe(0);
});
