import { getDocumentAsync } from 'expo-document-picker';

import { fileService } from './FileService';

const mockRead = jest.fn(async (uri: string) => `text of ${uri}`);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri: string) => ({ text: () => mockRead(uri) })) }));

test("a phone's file is neither copied nor read until its text is asked for", async () => {
    const asset = { uri: 'content://downloads/7', name: 'mine.txt', size: 480, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    const file = await fileService.pick();
    expect(file).toMatchObject({ name: 'mine.txt', bytes: 480 });
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
    expect(mockRead).not.toHaveBeenCalled();
    expect(await file?.readText()).toBe('text of content://downloads/7');
});

test('leaving the picker chooses nothing', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await fileService.pick()).toBeNull();
});
