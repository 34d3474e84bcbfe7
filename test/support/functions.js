import { createFunctions } from '../../functions/createFunctions.js';
import '../../functions/database.js';

export const functions = createFunctions({ mail: {} });
