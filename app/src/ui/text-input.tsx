import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { TextInput as NativeTextInput, Platform, type TextInputProps as NativeTextInputProps } from 'react-native';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput | null>;
}

/** Android shows no keyboard for a field that takes the focus before its sheet's window has it. */
const ANDROID_AUTO_FOCUS_DELAY_MS = 250;

/** React Native's `TextInput`, with its focus behaviour made the same on every platform. */
export function TextInput({ ref, autoFocus, selectTextOnFocus, onFocus, ...props }: TextInputProps) {
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(ref, () => inputRef.current, []);

  useEffect(() => {
    // A browser's modal records the focused control in its own effect, which runs next, and restores it on close.
    if (autoFocus && Platform.OS === 'web') queueMicrotask(() => inputRef.current?.focus());
    if (!autoFocus || Platform.OS !== 'android') return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && Platform.OS === 'ios'}
      // iOS ignores this prop with `autoFocus`. Android applies it again at the next layout, over what was just typed.
      selectTextOnFocus={selectTextOnFocus && Platform.OS === 'web'}
      onFocus={(event) => {
        if (selectTextOnFocus && Platform.OS !== 'web') inputRef.current?.setSelection(0, props.value?.length ?? 0);
        onFocus?.(event);
      }}
      // iOS moves a multiline field above the keyboard only if it does not scroll. It then grows with its text.
      scrollEnabled={props.numberOfLines !== undefined}
      // In landscape Android would replace the screen, with its label and error, by a bare editor.
      disableFullscreenUI
      // react-native-web reads only this predecessor of `submitBehavior`.
      blurOnSubmit={props.submitBehavior === 'submit' ? false : undefined}
      {...props}
    />
  );
}
