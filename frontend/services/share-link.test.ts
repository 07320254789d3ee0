import { Share } from 'react-native';
import { shareLink } from './share-link';

test("a link goes to the system's share sheet as its message", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink('https://example.com/u/sample');
  expect(share).toHaveBeenCalledWith({ message: 'https://example.com/u/sample' });
});
