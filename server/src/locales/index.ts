import type { Language } from '@janitorial/domain';
import { en } from './en';
import { es } from './es';
import { sv } from './sv';
import type { Texts } from './texts';

export const TEXTS: Record<Language, Texts> = { en, es, sv };
