import { core } from './core';
import { management } from './management';

export const en = { ...core, ...management };
