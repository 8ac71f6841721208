import { useCurrentDraft, useOpenDraft } from '../hooks/use-current-draft';
import { useFormats, useTexts } from '../i18n';
import {
  Column,
  createStyles,
  Icon,
  MAX_BAR_FONT_SCALE,
  MIN_TARGET_SIZE,
  radius,
  Row,
  space,
  Text,
  Touchable,
  useIsShortWindow,
} from '../ui';
import { orderTexts } from './ordering/order-texts';

/** The active customer's draft in one line, for the bottom of a list. It is absent while the draft has no lines. */
export function DraftBar() {
  const styles = useStyles();
  const t = useTexts(orderTexts);
  const formats = useFormats();
  const draft = useCurrentDraft();
  const openDraft = useOpenDraft();
  const isShortWindow = useIsShortWindow();
  if (!draft?.lineCount) return null;
  return (
    <Column testID="draft-bar" style={[styles.bar, isShortWindow && styles.shortBar]}>
      <Touchable style={styles.button} onPress={() => openDraft(draft.id)}>
        <Text color="onAccent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.summary}>
          {t('lines', { count: draft.lineCount })} · {formats.money(draft.totals.net)}
        </Text>
        <Row gap="xs">
          <Text strong color="onAccent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('reviewOrder')}
          </Text>
          <Icon name="chevron-right" color="onAccent" />
        </Row>
      </Touchable>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { padding: space.sm, borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.canvas },
  shortBar: { paddingVertical: 2 },
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accent,
  },
  summary: { fontVariant: ['tabular-nums'] },
}));
