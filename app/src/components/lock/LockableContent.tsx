import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLocked } from '../../hooks/useIsLocked';
import { LockScreen } from './LockScreen';
import { WindowOverlay } from './WindowOverlay';

/** Hides `children` while the app is locked. They stay mounted, so typed text survives. */
export function LockableContent({ children }: PropsWithChildren) {
  const isLocked = useIsLocked();
  return (
    <>
      {/* A collapsable view would reparent the native screens each time its props change. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <WindowOverlay>
          <LockScreen />
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
