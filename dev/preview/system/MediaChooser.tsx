import { type ReactElement, useState } from 'react';
import { CONTROL_PATH } from '../protocol';

export interface MediaChooserOptions {
  /** The `accept` attribute of the file input. */
  accept: string;
  selectionLimit: number;
  isMultiple: boolean;
}

interface MediaChooserProps extends MediaChooserOptions {
  sampleNames: string[];
  onChoose: (blobs: Blob[]) => void;
}

function getSampleUrl(name: string): string {
  return `${CONTROL_PATH}/sample-images/${name}.jpg`;
}

async function fetchSample(name: string): Promise<Blob> {
  return (await fetch(getSampleUrl(name))).blob();
}

export function MediaChooser({
  accept,
  selectionLimit,
  isMultiple,
  sampleNames,
  onChoose,
}: MediaChooserProps): ReactElement {
  const [selectedNames, setSelectedNames] = useState<string[]>([]);

  const chooseSamples = async (names: string[]): Promise<void> =>
    onChoose(await Promise.all(names.map(fetchSample)));

  const toggleSample = (name: string): void =>
    setSelectedNames(
      selectedNames.includes(name)
        ? selectedNames.filter(selectedName => selectedName !== name)
        : [...selectedNames, name].slice(0, selectionLimit),
    );

  return (
    <>
      <div className="system-samples">
        {sampleNames.map(name => (
          <button
            key={name}
            aria-pressed={isMultiple ? selectedNames.includes(name) : undefined}
            onClick={() => (isMultiple ? toggleSample(name) : void chooseSamples([name]))}
          >
            <img alt={name} src={getSampleUrl(name)} />
          </button>
        ))}
        <label>
          Choose from disk
          <input
            type="file"
            accept={accept}
            multiple={isMultiple}
            onChange={event => onChoose([...(event.target.files ?? [])])}
          />
        </label>
      </div>
      {isMultiple && (
        <button
          className="system-action"
          disabled={selectedNames.length === 0}
          onClick={() => void chooseSamples(selectedNames)}
        >
          Add {selectedNames.length} of {selectionLimit}
        </button>
      )}
    </>
  );
}
