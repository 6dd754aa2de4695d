import { z } from 'zod';
import { zDisplayName, zEmail } from '../../api/generated/zod.gen';

// Autocomplete on a phone keyboard appends a space.
export const emailFieldSchema = z.string().trim().pipe(zEmail);
export const displayNameFieldSchema = z.string().trim().pipe(zDisplayName);
