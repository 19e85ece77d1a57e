import { type ReactElement, useEffect, useState } from 'react';
import { controlApi } from '../controlApi';
import { SelectField } from './SelectField';

interface AiState {
  isStandIn: boolean;
  mode: string;
  modes: string[];
}

function formatMode(mode: string): string {
  return mode.charAt(0).toUpperCase() + mode.slice(1).replaceAll('_', ' ');
}

export function AiField(): ReactElement | null {
  const [state, setState] = useState<AiState>();

  useEffect(() => {
    void controlApi.get<AiState>('/ai').then(({ data }) => setState(data));
  }, []);

  if (!state) {
    return null;
  }
  if (!state.isStandIn) {
    return <p>AI_API_KEY is set, so the real service answers.</p>;
  }
  return (
    <SelectField
      label="Reply"
      value={state.mode}
      labelsByValue={Object.fromEntries(state.modes.map(mode => [mode, formatMode(mode)]))}
      onChange={mode =>
        void controlApi.put<AiState>('/ai', { mode }).then(({ data }) => setState(data))
      }
    />
  );
}
