import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const PortalContext = createContext(null);

/**
 * Renders portals above `children`. Sheets and dialogs use it in place of React Native's Modal,
 * because iOS cannot present a picker, a share sheet or a second Modal while one is dismissing.
 */
export const PortalProvider = ({ children }) => {
  const [portals, setPortals] = useState(new Map());
  return (
    <PortalContext value={setPortals}>
      <View style={styles.content} collapsable={false} aria-hidden={portals.size > 0}>
        {children}
      </View>
      {[...portals].map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < portals.size - 1}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
};

/**
 * `children` see the app-level contexts only, not those of the screen that renders the Portal, and
 * receive new props one commit later. A text input among them must hold its own text.
 */
export const Portal = ({ children }) => {
  const id = useId();
  const setPortals = useContext(PortalContext);

  useLayoutEffect(() => {
    setPortals((portals) => new Map(portals).set(id, children));
  }, [id, children, setPortals]);

  useLayoutEffect(
    () => () =>
      setPortals((portals) => new Map([...portals].filter(([otherId]) => otherId !== id))),
    [id, setPortals],
  );

  return null;
};

const styles = StyleSheet.create({ content: { flex: 1 } });
