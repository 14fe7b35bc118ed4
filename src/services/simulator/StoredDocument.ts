import type { PlanProblem } from '../../types/audio';
import { PlanError } from './PlanError';
import type { TextStorage } from './ports';

/** One JSON record under one key, in a storage that may be full or forbidden. */
export class StoredDocument<Value> {
    value: Value | null = null;
    /** What a new page would read. */
    saved: Value | null = null;
    /** The record whose write failed, until a later one succeeds. */
    unsaved: Value | null = null;
    /** Why the stored copy could not be used. */
    loadProblem: PlanProblem | null = null;

    constructor(
        private readonly storage: TextStorage,
        private readonly key: string,
        parse: (json: unknown) => Value,
    ) {
        try {
            const text = storage.getItem(key);
            if (text !== null) this.value = this.saved = parse(JSON.parse(text));
        } catch (error) {
            this.loadProblem = error instanceof PlanError ? error.problem : 'damaged';
        }
    }

    /** A null value removes the document. */
    save(value: Value | null = this.value): void {
        try {
            if (value === null) this.storage.removeItem(this.key);
            else this.storage.setItem(this.key, JSON.stringify(value));
            this.saved = value;
            this.unsaved = null;
        } catch (error) {
            console.warn(`[StoredDocument] ${this.key} was not saved:`, error);
            this.unsaved = value;
        }
    }

    retrySave(): void {
        if (this.unsaved !== null) this.save(this.unsaved);
    }
}
