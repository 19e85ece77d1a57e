import { afterAll, beforeAll } from 'vitest';
import { startAiStandIn } from '../dev/ai-stand-in/ai-stand-in.js';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { buildMediaItem, patchFind, postVisit, putExplored } from './finds.js';
import { createFindWithPhoto, createFleetWithMember } from './fleet-requests.js';
import { photo, ROUTE_TABLE } from './route-table.js';
import { createEmailAddress, requestCode, useServerWithProviders } from './sign-in.js';
import { createUpload } from './uploads.js';

/** Every operation in the committed openapi.json, with its entry in `ROUTE_TABLE`. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, security, responses }]) => ({
    path,
    method,
    operationId,
    isDocumentedAsPublic: security.length === 0,
    successStatuses: Object.keys(responses)
      .map(Number)
      .filter(status => status < 300),
    ...ROUTE_TABLE[operationId],
  })),
);

/** Creates one of every resource, all written by the owner of a fleet that has one more member. */
async function createFleetFixture(server) {
  const { owner, member, inviteCode } = await createFleetWithMember(server);
  const find = await createFindWithPhoto(server, owner);
  const addedItem = buildMediaItem();
  await patchFind(server, owner, find, { addedMedia: [addedItem] }).expect(200);
  const uploadUrl = await createUpload(server, owner, addedItem, photo.length);
  const visitedFind = await postVisit(server, owner, find).expect(201);
  await putExplored(server, owner, find).expect(204);
  const substitutes = await server
    .request(owner)
    .post('/substitutes')
    .send({ ingredient: 'Buttermilk' })
    .expect(200);
  return {
    owner,
    member,
    inviteCode,
    ids: {
      fleetId: owner.fleetId,
      userId: member.id,
      findId: find.id,
      mediaId: find.media[0].id,
      addedMediaId: addedItem.id,
      uploadId: uploadUrl.split('/').at(-1),
      visitId: visitedFind.body.visits[0].id,
      resultId: substitutes.body.id,
    },
  };
}

/** Creates the unused credentials that the public routes take. */
async function createSignInFixture(server, identityStandIn) {
  const email = createEmailAddress();
  return {
    emailCode: { email, code: await requestCode(server, email) },
    credential: await identityStandIn.issueCredential({
      provider: 'apple',
      email,
      displayName: 'Ana',
    }),
  };
}

/** Runs a server with every optional service, and returns the means to call any of its routes. */
export function useRouteFixtures() {
  const environment = {};
  let aiStandIn;
  beforeAll(async () => {
    aiStandIn = await startAiStandIn();
    Object.assign(environment, aiStandIn.environment);
  });
  afterAll(() => aiStandIn.close());
  const { server, standIn } = useServerWithProviders(environment);

  /** Sends the operation's valid request, after `alterInput` has had the chance to change it. */
  function callOperation(operation, fixture, user, alterInput = input => input) {
    const validInput = operation.buildInput?.(fixture) ?? {};
    const { params, query, body, rawBody, headers } = alterInput({
      ...validInput,
      params: { ...fixture.ids, ...validInput.params },
    });
    const path = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name) => params[name]);
    const agent = server.request(user);
    const request = agent[operation.method](path)
      .query(query ?? {})
      .set(headers ?? {});
    // Superagent would otherwise encode a Buffer as JSON under a JSON content type.
    return rawBody ? request.serialize(bytes => bytes).send(rawBody) : request.send(body);
  }

  function createFixture({ access }) {
    return access === 'public' ? createSignInFixture(server, standIn) : createFleetFixture(server);
  }

  /** For requests that change nothing in the fixture. */
  const sharedFixture = {};
  beforeAll(async () => {
    Object.assign(
      sharedFixture,
      await createFleetFixture(server),
      await createSignInFixture(server, standIn),
    );
  });

  return { server, callOperation, createFixture, sharedFixture };
}
