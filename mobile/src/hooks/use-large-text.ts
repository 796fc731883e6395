import { useWindowDimensions } from 'react-native';

/** What a row with an icon, a label and a value needs at the usual text size. */
const WIDTH_OF_A_FULL_ROW = 280;

/** Whether the text is so large for this screen that rows should stack and drop their ornaments. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < WIDTH_OF_A_FULL_ROW;
}
