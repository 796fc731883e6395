import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayLayer } from './overlay-layer';

interface Overlays {
  /** Opens a sheet or a dialog over everything, other sheets included. */
  show: (content: ReactElement) => void;
  closeAll: () => void;
}

interface Layer {
  id: number;
  content: ReactElement;
  leaving: boolean;
}

const titleOf = ({ props }: ReactElement) => (props as { title?: string }).title;

function isShowing(layer: Layer | undefined, content: ReactElement): boolean {
  if (!layer || layer.leaving) return false;
  return layer.content.type === content.type && titleOf(layer.content) === titleOf(content);
}

const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) throw new Error('useOverlays needs an OverlayHost above it.');
  return overlays;
}

/**
 * Draws sheets and dialogs inside the app's own window. A native Modal is a window of its own,
 * which would stay above the lock screen and show in the app switcher.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const lastId = useRef(0);
  const top = layers.findLast((layer) => !layer.leaving);

  const close = (matches: (layer: Layer) => boolean) =>
    setLayers((all) => all.map((layer) => (matches(layer) ? { ...layer, leaving: true } : layer)));

  const overlays: Overlays = {
    show: (content) => {
      Keyboard.dismiss();
      lastId.current += 1;
      const layer = { id: lastId.current, content, leaving: false };
      // On a slow phone, a second tap can reach the control before the first one's sheet covers it.
      setLayers((all) => (isShowing(all.at(-1), content) ? all : [...all, layer]));
    },
    closeAll: () => close(() => true),
  };

  return (
    <OverlaysContext value={overlays}>
      <View style={styles.screens} collapsable={false} aria-hidden={top !== undefined}>
        {children}
      </View>
      {layers.map(({ id, content, leaving }) => (
        <OverlayLayer
          key={id}
          onTop={id === top?.id}
          leaving={leaving}
          onClose={() => close((layer) => layer.id === id)}
          onGone={() => setLayers((all) => all.filter((layer) => layer.id !== id))}
        >
          {content}
        </OverlayLayer>
      ))}
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
