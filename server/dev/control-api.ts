import { randomBytes } from 'node:crypto';
import express, { type Express, type RequestHandler, Router } from 'express';
import { z } from 'zod';
import { startSession } from '../src/auth/sign-in.service.js';
import type { Dependencies } from '../src/dependencies.js';
import { boundingBoxSchema } from '../src/finds/finds.schemas.js';
import {
  AI_STAND_IN_MODES,
  type AiStandIn,
  type AiStandInMode,
} from './ai-stand-in/ai-stand-in.js';
import type { IdentityStandIn } from './identity-stand-in.js';
import type { MailInbox } from './mail-inbox.js';
import { SAMPLE_IMAGE_DIRECTORY, SAMPLE_IMAGE_NAMES } from './seed/sample-images.js';
import { seedFleet } from './seed/seed-fleet.js';
import { TEST_CHEFS } from './seed/test-chefs.js';

const MAX_TOWN_COUNT = 40;

const credentialRequestSchema = z.object({
  provider: z.enum(['apple', 'google']),
  email: z.email(),
  displayName: z.string().optional(),
});

interface StandIns {
  dependencies: Dependencies;
  inbox: MailInbox;
  identity: IdentityStandIn;
  /** Null when the real service is used. */
  ai: AiStandIn | null;
}

function createAiRouter(ai: AiStandIn | null): Router {
  let mode: AiStandInMode = 'normal';
  const getState = (): object => ({ isStandIn: ai !== null, mode, modes: AI_STAND_IN_MODES });
  return Router()
    .get('/', (_request, response) => response.json(getState()))
    .put('/', (request, response) => {
      mode = z.enum(AI_STAND_IN_MODES).parse(request.body.mode);
      ai?.setMode(mode);
      response.json(getState());
    })
    .get('/requests', (_request, response) => response.json(ai?.requests ?? []))
    .delete('/requests', (_request, response) => response.json(ai?.requests.splice(0) ?? []));
}

/** Lists the largest towns in a bounding box, for the labels of the preview's map. */
function listTowns({ dataSource }: Dependencies): RequestHandler {
  return async (request, response) => {
    const { west, south, east, north } = boundingBoxSchema.parse(request.query);
    // PPLX is a district of a town.
    const towns = await dataSource.query(
      `SELECT name, lat, lng FROM places
       WHERE lat BETWEEN $2 AND $4 AND (lng >= $1 ${west <= east ? 'AND' : 'OR'} lng <= $3)
         AND feature_code <> 'PPLX'
       ORDER BY population DESC LIMIT $5`,
      [west, south, east, north, MAX_TOWN_COUNT],
    );
    response.json(towns);
  };
}

/** Seeds a private copy of the development fleet, and signs in each of its members. */
function createSeededFleet(dependencies: Dependencies): RequestHandler {
  return async (_request, response) => {
    const memberIds = await seedFleet(dependencies, `+${randomBytes(2).toString('hex')}`);
    const { manager } = dependencies.dataSource;
    response.json(await Promise.all(memberIds.map(userId => startSession(manager, userId))));
  };
}

/** The API through which the preview and Playwright reach the stand-ins. Serve it on loopback. */
export function createControlApi({ dependencies, inbox, identity, ai }: StandIns): Express {
  return express()
    .use(express.json())
    .get('/inbox', (_request, response) => response.json(inbox.messages))
    .get('/test-chefs', (_request, response) => response.json(Object.values(TEST_CHEFS)))
    .post('/credentials', async (request, response) => {
      response.json(await identity.issueCredential(credentialRequestSchema.parse(request.body)));
    })
    .use('/ai', createAiRouter(ai))
    .get('/sample-images', (_request, response) => response.json(SAMPLE_IMAGE_NAMES))
    .use('/sample-images', express.static(SAMPLE_IMAGE_DIRECTORY))
    .get('/towns', listTowns(dependencies))
    .post('/seeded-fleets', createSeededFleet(dependencies));
}
