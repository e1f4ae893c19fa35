import type { ReactNode } from 'react';
import { Image } from 'react-native';
import appIcon from '../../../../assets/icon.png';

const LOGO_SIZE = { width: 72, height: 72 };

export function AppLogo(): ReactNode {
  return <Image aria-hidden source={appIcon} fadeDuration={0} className="rounded-card" style={LOGO_SIZE} />;
}
