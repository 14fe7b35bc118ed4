export const IMPORT_STRINGS = {
    import: { title: 'Import a correction' },
} as const;
