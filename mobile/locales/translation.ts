import type { core } from './en/core';
import type { management } from './en/management';

/** English has only `_one` and `_other`. A language may add the other plural forms. */
type OtherPlurals = { [key: `${string}_${'zero' | 'two' | 'few' | 'many'}`]: string };

/** Every key that English has. */
type Translated<English> = { [Section in keyof English]: English[Section] & OtherPlurals };

export type CoreTranslation = Translated<typeof core>;
export type ManagementTranslation = Translated<typeof management>;
