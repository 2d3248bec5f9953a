import { NativeModules } from 'react-native';

test('generateUuid uses the native random source when the runtime has no crypto', () => {
  Object.defineProperty(globalThis, 'crypto', {
    value: undefined,
    writable: true,
  });
  globalThis.RN$Bridgeless = true;
  NativeModules.RNGetRandomValues = {
    getRandomBase64: (byteCount) =>
      Buffer.alloc(byteCount, 0xff).toString('base64'),
  };
  const { generateUuid } = require('./generateUuid');

  expect(generateUuid()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
