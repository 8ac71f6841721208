import { limits } from '@aco/domain/limits';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { signDraft } from '../../core/drafts/change-details';
import { useAccount } from '../../hooks/account';
import { commonTexts, useTexts } from '../../i18n';
import {
  Banner,
  Button,
  Column,
  createStyles,
  radius,
  Row,
  Sheet,
  space,
  Text,
  useColors,
  useIsShortWindow,
} from '../../ui';
import { useSheetCommand } from '../../widgets/ordering/use-draft-command';
import { editorTexts } from './editor-texts';

/** The coordinate space of a signature's path data, whatever the size of the pad. */
const VIEW_BOX = { width: 600, height: 300 };
const ASPECT_RATIO = VIEW_BOX.width / VIEW_BOX.height;
const MAX_PAD_HEIGHT = 210;
const MAX_PATH_LENGTH = limits.signatureLength - 'M600 300L600 300'.length;

const clampCoordinate = (value: number, max: number) => Math.round(Math.min(Math.max(value, 0), max));

export function SignatureImage({ path, label }: { path: string; label: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.image}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        {!!path && (
          <Path d={path} fill="none" stroke={colors.ink} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" />
        )}
      </Svg>
    </View>
  );
}

export function SignaturePad({ draftId, onClose }: { draftId: string; onClose: () => void }) {
  const account = useAccount();
  const t = useTexts(editorTexts);
  const tCommon = useTexts(commonTexts);
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const [path, setPath] = useState('');
  const [padWidth, setPadWidth] = useState(VIEW_BOX.width);
  const padOrigin = useRef({ x: 0, y: 0 });
  const save = useSheetCommand(() => signDraft(account, draftId, path), onClose);

  // Page coordinates, because on Android `locationX` becomes relative to another view when the finger leaves the pad.
  function getPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): string {
    const scale = VIEW_BOX.width / padWidth;
    const { x, y } = padOrigin.current;
    return `${clampCoordinate((pageX - x) * scale, VIEW_BOX.width)} ${clampCoordinate((pageY - y) * scale, VIEW_BOX.height)}`;
  }

  function appendCommands(commands: string) {
    setPath((current) => (current.length > MAX_PATH_LENGTH ? current : current + commands));
  }

  function startStroke(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    padOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    // The zero-length segment draws a dot for a tap.
    appendCommands(`M${getPoint(event)}L${getPoint(event)}`);
    // True stops native views from taking the gesture.
    return true;
  }

  function fitPad({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setPadWidth(Math.min(layout.width, layout.height * ASPECT_RATIO));
  }

  const isFull = path.length > MAX_PATH_LENGTH;
  const buttons = (
    <Row gap="sm" wrap>
      <Button label={tCommon('clear')} disabled={!path} style={styles.button} onPress={() => setPath('')} />
      <Button variant="primary" label={tCommon('save')} disabled={!path} style={styles.button} onPress={save.run} />
    </Row>
  );
  return (
    <Sheet title={t('signature')} scroll={false} onClose={onClose} footer={buttons}>
      <Column gap="xs" style={styles.content}>
        {!isShort && (
          <Text variant="small" strong>
            {t('signatureArea')}
          </Text>
        )}
        <View onLayout={fitPad} style={styles.padArea}>
          <View
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={startStroke}
            onResponderMove={(event) => appendCommands(`L${getPoint(event)}`)}
            style={[styles.pad, { maxWidth: padWidth }]}
          >
            <SignatureImage path={path} label={t('signatureArea')} />
          </View>
        </View>
        {(isFull || !isShort) && (
          <Text variant="small" color="muted">
            {t(isFull ? 'signatureFull' : 'signatureHint')}
          </Text>
        )}
        {!!save.errorText && <Banner tone="bad" message={save.errorText} />}
      </Column>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  // The sheet cannot scroll under a drawing finger, so in landscape the pad shrinks.
  content: { flexShrink: 1, paddingHorizontal: space.lg, paddingBottom: space.md },
  padArea: { height: MAX_PAD_HEIGHT, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  pad: { width: '100%' },
  button: { flexGrow: 1, flexBasis: 120 },
  image: {
    aspectRatio: ASPECT_RATIO,
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.md,
    backgroundColor: colors.canvas,
  },
}));
