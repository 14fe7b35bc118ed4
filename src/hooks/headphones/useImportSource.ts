import { useMemo, useRef, useState } from 'react';

import { readCorrection } from '../../catalogue/import/readCorrection';
import { fileService } from '../../services/FileService';
import { IMPORT_LIMITS } from '../../types/correction';
import type { ImportReading } from '../../types/correction';

interface ChosenFile {
    /** Null where the picker failed before naming it. */
    name: string | null;
    reading: ImportReading;
}

interface ImportSource {
    pasted: string;
    /** Takes the place of the pasted text, which comes back when the file is removed. */
    file: ChosenFile | null;
    /** Null while there is nothing to read. */
    reading: ImportReading | null;
    setPasted: (text: string) => void;
    chooseFile: () => Promise<void>;
    removeFile: () => void;
}

const pickAndRead = async (): Promise<ChosenFile | null> => {
    let name: string | null = null;
    try {
        const picked = await fileService.pick();
        if (!picked) return null;
        name = picked.name;
        if (picked.bytes > IMPORT_LIMITS.bytes) return { name, reading: { refusal: { cause: 'tooLarge' } } };
        return { name, reading: readCorrection(await picked.readText()) };
    } catch (error) {
        console.warn('[Import] Could not read the file', error);
        return { name, reading: { refusal: { cause: 'unreadableFile' } } };
    }
};

export const useImportSource = (): ImportSource => {
    const [pasted, setPasted] = useState('');
    const [file, setFile] = useState<ChosenFile | null>(null);
    const isPicking = useRef(false);
    const pastedReading = useMemo(() => (pasted.trim() === '' ? null : readCorrection(pasted)), [pasted]);

    const chooseFile = async (): Promise<void> => {
        // Android's picker rejects a second request, as a double tap would make.
        if (isPicking.current) return;
        isPicking.current = true;
        const chosen = await pickAndRead();
        isPicking.current = false;
        if (chosen) setFile(chosen);
    };
    return {
        pasted,
        file,
        reading: file?.reading ?? pastedReading,
        setPasted,
        chooseFile,
        removeFile: () => setFile(null),
    };
};
