import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Fleet = Schemas['Fleet'];
export type Find = Schemas['Find'];
export type MediaItem = Schemas['MediaItem'];
export type NewMediaItem = Schemas['NewMediaItem'];
export type Visit = Schemas['Visit'];
export type Place = Schemas['Place'];
export type PriceUnit = Schemas['PriceUnit'];
export type SubstituteResult = Schemas['SubstituteResult'];
export type ThemePreference = User['theme'];
