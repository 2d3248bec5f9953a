import { fireEvent, render, screen } from '@testing-library/react-native';
import { BarcodeCamera } from './BarcodeCamera';

jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: { Back: 'back' },
}));

test('the camera scans the whole image for both names of Interleaved 2 of 5', () => {
  render(<BarcodeCamera onRead={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    scanBarcode: true,
    showFrame: false,
    allowedBarcodeTypes: ['itf', 'interleaved-2of5'],
  });
});

test('a read passes its digits to onRead', () => {
  const onRead = jest.fn();
  render(<BarcodeCamera onRead={onRead} />);

  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: '001937' },
  });

  expect(onRead.mock.calls).toEqual([['001937']]);
});

test('a native error event calls onError', () => {
  const onError = jest.fn();
  render(<BarcodeCamera onRead={jest.fn()} onError={onError} />);

  screen.root.props.onError({ nativeEvent: { errorMessage: 'No camera' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
