import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shareText disables the rejection on a dismissed share sheet', async () => {
  await share.shareText('Comprovante');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Comprovante',
    failOnCancel: false,
  });
});
