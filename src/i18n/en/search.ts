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
        popular: 'Popular models',
        noMatch: 'No model matches “{{query}}”',
        notListed: 'Not your model?',
        waysOut: 'Bring a correction from AutoEq, squig.link or elsewhere, or go on with your own EQ alone.',
        otherType: 'Not listed under {{type}}. Showing other types.',
        useFlat: 'Use flat correction',
        estimated: 'estimated curve',
        different: 'Different models with similar names',
    },
    versions: {
        title: 'Version',
        plain: 'Standard',
        recommended: 'recommended',
        misfiled:
            'These are earphones, but their saved correction was made for over-ears by mistake. Choose a version below.',
        target: 'Target: {{name}}',
    },
} as const;
