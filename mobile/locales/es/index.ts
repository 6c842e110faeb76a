import { core } from './core';
import { management } from './management';

export const es = { ...core, ...management };
