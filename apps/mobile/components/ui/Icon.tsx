import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { tones, type Tone } from '@/theme';
import { ICONS, type IconName } from './icons';

type Props = { name: IconName; size?: number; tone?: Tone };

/** Always decoration: the meaning is in a label beside it. */
export const Icon = ({ name, size = 20, tone = 'plain' }: Props): ReactElement => (
  <MaterialIcons aria-hidden name={ICONS[name]} size={size} color={tones[tone]} />
);
