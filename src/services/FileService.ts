import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileService } from '../types/services';

export const fileService: FileService = {
    pick: async () => {
        // A copy would read all of a large file before its size is known.
        // No type is asked for, since downloads often carry a wrong one.
        const [asset] = (await getDocumentAsync({ copyToCacheDirectory: false, base64: false })).assets ?? [];
        if (!asset) return null;
        // Only a browser hands over the file itself.
        const file = asset.file ?? new File(asset.uri);
        return { name: asset.name, bytes: asset.size ?? file.size, readText: () => file.text() };
    },
};
