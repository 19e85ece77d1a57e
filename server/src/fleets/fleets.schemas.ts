import { z } from 'zod';
import { createNameSchema, createTextSchema, idSchema } from '../common/schemas.js';

const fleetNameSchema = createNameSchema(2, 60);

const fleetMemberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    role: z.enum(['owner', 'member']),
    joinedAt: z.iso.datetime(),
    findCount: z.int().meta({ description: 'Published finds in this fleet.' }),
  })
  .meta({ id: 'FleetMember' });

export const fleetSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema,
    createdAt: z.iso.datetime(),
    inviteCode: z.string().nullable().meta({ description: 'Null except for the owner.' }),
    members: z.array(fleetMemberSchema).meta({ description: 'The owner, then by join time.' }),
    formerMembers: z
      .array(z.object({ userId: idSchema, displayName: z.string() }))
      .meta({ description: 'Former members who still have finds or visits in the fleet.' }),
  })
  .meta({ id: 'Fleet' });

export const createFleetSchema = z
  .object({ name: fleetNameSchema })
  .meta({ id: 'CreateFleetRequest' });

export const updateFleetSchema = z
  .object({ name: fleetNameSchema.optional(), ownerId: idSchema.optional() })
  .meta({ id: 'UpdateFleetRequest' });

export const joinFleetSchema = z
  .object({
    inviteCode: createTextSchema(1, 32).meta({
      description: 'Case, spaces and dashes are ignored.',
    }),
  })
  .meta({ id: 'JoinFleetRequest' });

export const fleetParamsSchema = z.object({ fleetId: idSchema });

export const memberParamsSchema = fleetParamsSchema.extend({ userId: idSchema });

export type FleetDetails = z.infer<typeof fleetSchema>;
export type FleetMember = z.infer<typeof fleetMemberSchema>;
export type UpdateFleetRequest = z.infer<typeof updateFleetSchema>;
