import type { EntityManager } from 'typeorm';
import { type AiCallContext, type AiFeature, runAiFeature } from '../ai/ai-feature.js';
import { getQuotaStatus } from '../ai/daily-quota.js';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import { formatTimeSql } from '../database/sql.js';
import type { Dependencies } from '../dependencies.js';
import { IS_VISIBLE_SQL } from '../finds/find-access.service.js';
import { getFind } from '../finds/find-reads.service.js';
import { SubstituteResult } from './substitute-result.entity.js';
import { createSubstitutesPrompt } from './substitutes-prompt.js';
import type {
  SubstituteHistory,
  SubstituteResultResponse,
  SubstitutesRequest,
} from './substitutes.schemas.js';

const RECENT_RESULT_COUNT = 30;
const SUBSTITUTES_FEATURE: AiFeature = {
  feature: 'substitutes',
  requestCount: 30,
  failureCode: 'ai_failed',
};

function toResultResponse(result: SubstituteResult): SubstituteResultResponse {
  return {
    id: result.id,
    ingredient: result.ingredient,
    context: result.context,
    excludedIngredients: result.excludedIngredients,
    suggestions: result.suggestions,
    model: result.model,
    findId: result.findId,
    createdAt: result.createdAt.toISOString(),
  };
}

export function suggestSubstitutes(
  context: AiCallContext,
  request: SubstitutesRequest,
): Promise<SubstituteResultResponse> {
  const prompt = createSubstitutesPrompt(request);
  return runAiFeature(context, SUBSTITUTES_FEATURE, prompt, async ({ output, model }) => {
    const result = await context.dependencies.dataSource.manager.save(SubstituteResult, {
      userId: context.userId,
      ingredient: request.ingredient,
      context: request.context || null,
      excludedIngredients: request.excludedIngredients,
      suggestions: output.suggestions,
      model,
      findId: null,
    });
    return toResultResponse(result);
  });
}

/**
 * A result that is saved on a deleted find, or in a former fleet, is listed as unsaved. Its row
 * keeps the link, so the note is back if the user rejoins that fleet.
 */
function listResults(
  manager: EntityManager,
  { fleetId, userId }: CurrentSession,
): Promise<SubstituteResultResponse[]> {
  return manager.query(
    `SELECT result.id, result.ingredient, context, excluded_ingredients AS "excludedIngredients",
       suggestions, model, finds.id AS "findId", ${formatTimeSql('result.created_at')} AS "createdAt"
     FROM substitute_results result
     LEFT JOIN finds ON finds.id = find_id AND ${IS_VISIBLE_SQL}
     WHERE user_id = $2 AND (finds.id IS NOT NULL OR result.id IN (
       SELECT id FROM substitute_results WHERE user_id = $2 ORDER BY created_at DESC LIMIT $3
     ))
     ORDER BY result.created_at DESC`,
    [fleetId, userId, RECENT_RESULT_COUNT],
  );
}

export async function getSubstituteHistory(
  { dataSource, aiClient }: Dependencies,
  session: CurrentSession,
): Promise<SubstituteHistory> {
  return {
    results: await listResults(dataSource.manager, session),
    quota: await getQuotaStatus(dataSource, SUBSTITUTES_FEATURE, session.userId),
    isConfigured: aiClient !== null,
  };
}

/** Saves the result as the user's private note on `findId`. Null detaches it. */
export async function setResultFind(
  manager: EntityManager,
  session: CurrentSession,
  resultId: string,
  findId: string | null,
): Promise<SubstituteResultResponse> {
  const result = await manager.findOneBy(SubstituteResult, {
    id: resultId,
    userId: session.userId,
  });
  if (!result) {
    throw new ApiError('not_found', `Substitute result ${resultId} was not found.`);
  }
  if (findId !== null) {
    // This throws 404 unless the user can read the find.
    await getFind(manager, session, findId);
  }
  await manager.update(SubstituteResult, { id: resultId }, { findId });
  return toResultResponse({ ...result, findId });
}
