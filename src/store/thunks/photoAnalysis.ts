import { v4 as createUuid } from 'uuid';
import { createAuthorizationHeader } from '../../services/http';
import { getMediaUrl } from '../../utils/media';
import { analysisApi } from '../api/analysisApi';
import { applyAnalysis } from '../drafts/suggestions';
import { getUserDirectory } from '../persistence/storageKeys';
import { requireSession } from '../services';
import { selectDraft } from '../slices/drafts';
import { selectLocalMediaById } from '../slices/localMedia';
import type { AppThunk } from '../types';
import { updateDraft } from './drafts';

const MAX_ANALYSIS_EDGE = 1280;
const ANALYSIS_QUALITY = 75;

/** Resolves to the phone's own copy of the photo, or downloads an uploaded one to `directory`. */
function ensureLocalPhoto(
  mediaId: string,
  directory: string,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async (_dispatch, getState, services) => {
    const localPath = selectLocalMediaById(getState())[mediaId]?.path;
    if (localPath) {
      return localPath;
    }
    const path = `${directory}/full.jpg`;
    const status = await services.adapters.files.download({
      url: getMediaUrl(services.config.apiUrl, mediaId, 'full'),
      headers: createAuthorizationHeader(requireSession(services).token),
      path,
      signal,
    });
    if (status !== 200) {
      throw new Error(`The download of media item ${mediaId} returned status ${status}.`);
    }
    return path;
  };
}

/** Resolves to the photo as a base64 JPEG: upright, reduced and without metadata. */
function encodePhoto(mediaId: string, signal: AbortSignal): AppThunk<Promise<string>> {
  return async (dispatch, _getState, services) => {
    const { files, imageResizer } = services.adapters;
    const directory = `${getUserDirectory(requireSession(services).userId)}/analysis/${createUuid()}`;
    try {
      const sourceUri = files.getUri(await dispatch(ensureLocalPhoto(mediaId, directory, signal)));
      const { uri } = await imageResizer.resizeToJpeg(
        sourceUri,
        MAX_ANALYSIS_EDGE,
        ANALYSIS_QUALITY,
      );
      const path = `${directory}/reduced.jpg`;
      await files.importFile(uri, path);
      return await files.readBase64(path);
    } finally {
      await files.remove(directory);
    }
  };
}

/** Suggests the draft's fields from its photo `mediaId`. Once `signal` aborts it changes nothing. */
export function analyseDraftPhoto(
  draftId: string,
  mediaId: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const imageBase64 = await dispatch(encodePhoto(mediaId, signal));
    if (signal.aborted) {
      return;
    }
    const request = dispatch(
      analysisApi.endpoints.analysePhoto.initiate(
        {
          imageBase64,
          placeLabel: selectDraft(getState(), draftId)?.location?.placeLabel,
          month: new Date().getMonth() + 1,
        },
        { track: false },
      ),
    );
    signal.addEventListener('abort', () => request.abort());
    const result = await request.unwrap();
    if (!signal.aborted) {
      dispatch(updateDraft(draftId, draft => applyAnalysis(draft, mediaId, result)));
    }
  };
}
