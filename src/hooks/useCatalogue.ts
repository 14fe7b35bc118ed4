import { catalogueService } from '../services/CatalogueService';
import type { Catalogue } from '../types/catalogue';
import { useLoaded } from './useLoaded';
import type { Loaded } from './useLoaded';

const loadCatalogue = (): Promise<Catalogue> => catalogueService.load();

export const useCatalogue = (): Loaded<Catalogue> => useLoaded(loadCatalogue);
