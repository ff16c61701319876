import { Share } from 'react-native';
import { shareText } from './shareText';

test('a phone hands plain text to the share sheet, with a subject for mail', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(shareText('Summary', 'Line one\nLine two')).resolves.toBe('offered');
  expect(share).toHaveBeenCalledWith(
    { title: 'Summary', message: 'Line one\nLine two' },
    expect.objectContaining({ subject: 'Summary' }),
  );
});
