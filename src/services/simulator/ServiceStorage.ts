import { z } from 'zod';

import type { PlanCause, PlanProblem } from '../../types/audio';
import type { Plan } from '../../types/plan';
import { isSameJson } from '../../utils/isSameJson';
import { PlanError } from './PlanError';
import { parsePlan } from './planSchema';
import { mergePlan, savedFitKeys } from './planSounds';
import type { TextStorage } from './ports';
import { StoredDocument } from './StoredDocument';

const stateSchema = z.object({
    /** The user wants it on, whether or not the service runs. */
    isOn: z.boolean().default(false),
    isCompatMode: z.boolean().default(false),
    /** Absent until the first observation. */
    routeKey: z.string().nullish(),
    connection: z.int().default(0),
    trigger: z
        .object({
            key: z.string().nullable().default(null),
            count: z.int().default(0),
            endCounts: z.record(z.string(), z.int().optional()).default({}),
            unlockEndedMs: z.number().nullable().default(null),
        })
        .prefault({}),
    /** The present output connected and has not been asked about. */
    isPending: z.boolean().default(false),
});

type ServiceState = z.infer<typeof stateSchema>;

const NEW_STATE = stateSchema.parse({});

/** The plan and the state are separate documents, so that damage to one leaves the other. */
export class ServiceStorage {
    private readonly planDocument: StoredDocument<Plan>;
    private readonly stateDocument: StoredDocument<ServiceState>;
    /** Why a stored document or the latest plan was refused, until a good plan comes. */
    private refusal: PlanProblem | null;

    /** A state of format 1 lacks the count of connections, which the phone kept then. */
    constructor(storage: TextStorage, connection: number | undefined) {
        this.planDocument = new StoredDocument(storage, 'simulated-phone/plan', parsePlan);
        this.stateDocument = new StoredDocument(storage, 'simulated-phone/service', (json) =>
            stateSchema.parse({ connection, ...z.looseObject({}).parse(json) }),
        );
        this.refusal = this.planDocument.loadProblem ?? this.stateDocument.loadProblem;
    }

    get plan(): Plan | null {
        return this.planDocument.value;
    }

    get state(): ServiceState {
        return this.stateDocument.value ?? NEW_STATE;
    }

    get fitKeys(): Record<string, string> {
        return savedFitKeys(this.plan, this.planDocument.saved);
    }

    get problem(): PlanProblem | null {
        return this.refusal ?? (this.planDocument.unsaved || this.stateDocument.unsaved ? 'unsaved' : null);
    }

    update(change: Partial<ServiceState>): void {
        const next = { ...this.state, ...change };
        if (isSameJson(next, this.state)) return;
        this.stateDocument.value = next;
        this.stateDocument.save();
    }

    /** Throws a PlanError. A refused plan leaves the old one, and one that could not be saved is in force. */
    takePlan(plan: Plan, cause: PlanCause): void {
        try {
            // The app has only just built a slide, and sends many a second.
            this.planDocument.value = mergePlan(this.plan, cause === 'slide' ? plan : parsePlan(plan));
        } catch (error) {
            if (error instanceof PlanError) this.refusal = error.problem;
            throw error;
        }
        this.refusal = null;
        if (cause === 'slide') return;
        this.planDocument.save();
        if (this.planDocument.unsaved) throw new PlanError('unsaved');
    }

    retrySaves(): void {
        this.planDocument.retrySave();
        this.stateDocument.retrySave();
    }

    erase(): void {
        for (const document of [this.planDocument, this.stateDocument]) {
            document.value = null;
            document.save();
        }
        this.refusal = null;
    }
}
