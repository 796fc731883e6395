import Ionicons from '@expo/vector-icons/Ionicons';
import { useColours } from '@/hooks/use-theme';
import type { Tone } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Screen readers skip it: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: Props) {
  const colours = useColours();
  return <Ionicons name={name} size={size} color={colours[tone]} aria-hidden />;
}
