import { createContext, use, useLayoutEffect, useState, type Context, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface SheetWindowProps {
  label: string;
  /** Called by Escape and Android's Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

const IsInsideModalContext = createContext(false);

/** Tells a list that it is inside a scroll view. `Modal` resets it too. React Native's types omit it. */
const ScrollViewContext = (ScrollView as typeof ScrollView & { Context: Context<null> }).Context;

/** Shows `children` over the whole app, and over any sheet that it is rendered in. */
export function SheetWindow({ label, onRequestClose, children }: SheetWindowProps) {
  const isInsideModal = use(IsInsideModalContext);
  const isNestedInBrowser = Platform.OS === 'web' && isInsideModal;
  // In a browser the outer modal traps the focus until this one is shown, and would take it from an `autoFocus` field.
  const [isContentDeferred, setContentDeferred] = useState(isNestedInBrowser);

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted. A browser moves the focus itself.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // If two nested modals unmount together, iOS dismisses only the inner one, and the outer one blocks the app.
  if (Platform.OS === 'ios' && isInsideModal) {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <ScrollViewContext value={null}>{children}</ScrollViewContext>
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isNestedInBrowser ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onShow={() => setContentDeferred(false)}
      onRequestClose={onRequestClose}
    >
      <IsInsideModalContext value>{!isContentDeferred && children}</IsInsideModalContext>
    </Modal>
  );
}
