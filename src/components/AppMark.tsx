import type { ReactElement } from 'react';
import { Image } from 'react-native';
import appMark from '../../assets/images/app-mark.png';

interface AppMarkProps {
  size: number;
}

export function AppMark({ size }: AppMarkProps): ReactElement {
  return <Image aria-hidden source={appMark} style={{ width: size, height: size }} />;
}
