import type { ReactElement } from 'react';
import type { Sharing } from '../../../src/adapters/system';
import { showSystemDialog } from '../system/showSystemDialog';
import { readLocalUri } from './files';

async function showSharedText(title: string, text: string, action?: ReactElement): Promise<void> {
  await showSystemDialog({
    title,
    dismissLabel: 'Done',
    renderContent: () => (
      <>
        <pre tabIndex={0}>{text}</pre>
        {action}
      </>
    ),
  });
}

export const sharing: Sharing = {
  shareText: text => showSharedText('Share', text),

  async shareFile(uri, mimeType) {
    const blob = new Blob([await readLocalUri(uri)], { type: mimeType });
    const fileName = uri.slice(uri.lastIndexOf('/') + 1);
    await showSharedText(
      'Share',
      await blob.text(),
      <a className="system-action" href={URL.createObjectURL(blob)} download={fileName}>
        Save {fileName}
      </a>,
    );
  },

  openDirections: ({ lat, lng }) => showSharedText('Maps', `Directions to ${lat}, ${lng}`),
};
