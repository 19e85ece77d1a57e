import { type AiCallContext, type AiFeature, runAiFeature } from '../ai/ai-feature.js';
import { ApiError } from '../common/api-error.js';
import { queueConversion } from '../media/processing/processing-queue.js';
import { prepareImage } from './analysis-image.js';
import { createAnalysisPrompt } from './analysis-prompt.js';
import type { PhotoAnalysis, PhotoAnalysisRequest } from './analysis.schemas.js';

const ANALYSIS_FEATURE: AiFeature = {
  feature: 'analysis',
  requestCount: 200,
  failureCode: 'photo_unreadable',
};

export async function analysePhoto(
  context: AiCallContext,
  { imageBase64, ...hints }: PhotoAnalysisRequest,
): Promise<PhotoAnalysis> {
  const jpeg = await queueConversion('photo', () =>
    prepareImage(Buffer.from(imageBase64, 'base64')),
  );
  const prompt = createAnalysisPrompt(jpeg, hints);
  return runAiFeature(context, ANALYSIS_FEATURE, prompt, ({ output, model }) => {
    if (output.ingredient === null) {
      throw new ApiError('photo_unreadable', 'The photo shows no ingredient.');
    }
    return { ...output, model };
  });
}
