import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './banner';
import { Divider } from './layout';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, radius, space } from './theme';
import { Touchable } from './touchable';

interface SectionProps {
  title?: string;
  action?: Action;
  footer?: string;
  /** For free-form content. Otherwise each child is a row, with dividers between rows. */
  padded?: boolean;
  children: ReactNode;
}

function insertDividers(children: ReactNode) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A titled surface on the canvas. Sections are never nested. */
export function Section({ title, action, footer, padded, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {!!title && (
        <View style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action && (
            <Touchable onPress={() => action.onPress()} style={styles.action}>
              <Text variant="small" strong color="accent" align="right">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
      <View style={[styles.surface, padded && styles.padded]}>{padded ? children : insertDividers(children)}</View>
      {!!footer && (
        <Text variant="small" color="muted">
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { gap: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '50%',
    marginVertical: -space.md,
    paddingVertical: space.md,
    justifyContent: 'center',
  },
  surface: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  padded: { gap: space.md, padding: space.lg },
}));
