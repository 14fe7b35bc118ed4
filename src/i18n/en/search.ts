export const SEARCH_STRINGS = {
    search: {
        title: 'Find your model',
        field: 'Search headphones',
        clear: 'Clear search',
        filter: 'Type',
        all: 'All',
        loading: 'Loading the catalogue…',
        failed: 'The catalogue could not be opened.',
        starter: 'This build has the starter set of {{models}} models. Run “npm run catalogue” to get the rest.',
        noResults: 'No model matches',
        noResultsHint: 'Try fewer words or another type, or go on with your own EQ alone.',
        useFlat: 'Use flat correction',
        unnamed: 'My headphones',
        estimated: 'estimated curve',
        different: 'Different models with similar names',
    },
    versions: {
        title: 'Version',
        plain: 'Standard',
        recommended: 'recommended',
        target: 'Target: {{name}}',
    },
} as const;
