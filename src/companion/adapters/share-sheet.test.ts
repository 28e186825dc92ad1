import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import { shareSheet } from './share-sheet';

const EXPORT = { name: 'phrases.csv', content: 'แมว,猫' };

const share = jest.spyOn(Share, 'share');

beforeEach(() => {
  share.mockReset().mockResolvedValue({ action: 'dismissedAction' });
});

test('shareText resolves when the sheet is dismissed', async () => {
  await shareSheet.shareText('แมว');
  expect(share).toHaveBeenCalledWith({ message: 'แมว' });
});

test('shareFile offers a file with the name and content', async () => {
  let sharedFile;
  share.mockImplementation(async ({ url }) => {
    const file = new File(url);
    sharedFile = { name: file.name, content: await file.text() };
  });
  await shareSheet.shareFile(EXPORT);
  expect(sharedFile).toEqual(EXPORT);
});

test('shareFile deletes the file, even when sharing fails', async () => {
  share.mockRejectedValue(new Error('activity failed'));
  await expect(shareSheet.shareFile(EXPORT)).rejects.toThrow('activity failed');
  expect(new File(Paths.cache, EXPORT.name).exists).toBe(false);
});
