import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Measured } from '@/components/ui/measured';
import type { Size } from '@/domain/image';
import { present } from './test-library';
import { happen } from './user';

/** Jest lays nothing out, so the latest view that waits to know its size is told one. */
export function giveRoom(layout: Size): Promise<void> {
  const measured = present(screen.UNSAFE_getAllByType(Measured).at(-1));
  return happen(() => fireEvent(measured.findByType(View), 'layout', { nativeEvent: { layout } }));
}
