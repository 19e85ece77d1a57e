import { type EntityManager, In, IsNull, Not } from 'typeorm';
import { type AiCallContext, type AiFeature, runAiFeature } from '../ai/ai-feature.js';
import { getQuotaStatus } from '../ai/daily-quota.js';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import type { Dependencies } from '../dependencies.js';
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

export async function getSubstituteHistory(
  { dataSource, aiClient }: Dependencies,
  userId: string,
): Promise<SubstituteHistory> {
  const recentResults = await dataSource.manager.find(SubstituteResult, {
    select: { id: true },
    where: { userId },
    order: { createdAt: 'DESC' },
    take: RECENT_RESULT_COUNT,
  });
  const results = await dataSource.manager.find(SubstituteResult, {
    where: [{ id: In(recentResults.map(result => result.id)) }, { userId, findId: Not(IsNull()) }],
    order: { createdAt: 'DESC' },
  });
  return {
    results: results.map(toResultResponse),
    quota: await getQuotaStatus(dataSource, SUBSTITUTES_FEATURE, userId),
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
