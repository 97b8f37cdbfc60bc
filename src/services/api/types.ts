import type { components } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['AccountResponse'];
export type Child = Schemas['ChildResponse'];
export type Grade = Schemas['Grade'];
export type Locale = Schemas['Locale'];
export type Plan = Schemas['PlanResponse'];
