import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ThemePreference } from '../../services/apiTypes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectThemePreference } from '../../store/slices/session';
import { chooseTheme } from '../../store/thunks/writes';

const OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeControl(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label="Theme"
      role="radio"
      options={OPTIONS}
      value={useAppSelector(selectThemePreference)}
      onChange={theme => dispatch(chooseTheme(theme))}
    />
  );
}
