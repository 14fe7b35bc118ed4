import type { TextStorage } from './ports';

/** One JSON document under one key, in a storage that may be full or forbidden. */
export class StoredJson {
    constructor(
        private readonly storage: TextStorage,
        private readonly key: string,
    ) {}

    /** Undefined when there is none, and null when it cannot be read. */
    read(): unknown {
        try {
            const text = this.storage.getItem(this.key);
            return text === null ? undefined : JSON.parse(text);
        } catch {
            return null;
        }
    }

    /** Undefined removes the document. Returns whether the storage took the change. */
    write(document: unknown): boolean {
        try {
            if (document === undefined) this.storage.removeItem(this.key);
            else this.storage.setItem(this.key, JSON.stringify(document));
            return true;
        } catch (error) {
            console.warn(`[StoredJson] ${this.key} was not saved:`, error);
            return false;
        }
    }
}
