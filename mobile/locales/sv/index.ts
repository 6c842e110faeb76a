import { core } from './core';
import { management } from './management';

export const sv = { ...core, ...management };
