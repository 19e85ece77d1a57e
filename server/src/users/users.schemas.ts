import { z } from 'zod';
import { createNameSchema, idSchema } from '../common/schemas.js';
import { THEMES } from './user.entity.js';

export const DISPLAY_NAME_MAX_LENGTH = 40;

export const displayNameSchema = createNameSchema(1, DISPLAY_NAME_MAX_LENGTH);

const themeSchema = z.enum(THEMES);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    displayName: z.string(),
    isProfileComplete: z.boolean().meta({ description: 'False until a display name is chosen.' }),
    theme: themeSchema,
    createdAt: z.iso.datetime(),
    fleetId: idSchema.nullable(),
  })
  .meta({ id: 'User' });

export const updateUserSchema = z
  .object({ displayName: displayNameSchema.optional(), theme: themeSchema.optional() })
  .meta({ id: 'UpdateUserRequest' });

export type UserProfile = z.infer<typeof userSchema>;
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;
