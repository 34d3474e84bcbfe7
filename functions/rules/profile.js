import { COUNTIES } from './catalog.js';
import { record, REQUIRED, requiredChoice, text } from './fields.js';
import { LIMITS } from './limits.js';

export const registrationSchema = record({
  displayName: text(LIMITS.displayName).required(REQUIRED),
  county: requiredChoice(COUNTIES),
});

export const profileSchema = registrationSchema.shape({
  bio: text({ ...LIMITS.bio, multiline: true }),
});

export const isMember = profile => Boolean(profile) && !profile.deleted;
