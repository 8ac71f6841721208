import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import type { TabRoutes } from '../hooks/routes';
import { useTexts } from '../i18n';
import {
  CountBadge,
  createStyles,
  Icon,
  radius,
  space,
  Text,
  Touchable,
  useBreakpoint,
  useIsLandscapePhone,
  type IconName,
} from '../ui';
import type { TabBadge } from './screen-definition';
import { tabScreens } from './screens';
import { shellTexts } from './texts';

/** In display order. */
export const tabIcons: Record<keyof TabRoutes, IconName> = {
  Catalog: 'layout-grid',
  Customers: 'users',
  Cart: 'shopping-cart',
  Orders: 'clipboard-list',
  MyOrders: 'clipboard-list',
  Map: 'map',
  Stats: 'chart-column',
  MyAccount: 'user',
};

/** A wide window has room for a rail, and a phone in landscape has too little height for a bottom bar. */
export function useHasTabRail(): boolean {
  const isLandscapePhone = useIsLandscapePhone();
  return useBreakpoint() === 'wide' || isLandscapePhone;
}

/** A bottom bar or a rail. Its height follows the labels, which the default bar clips. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isRail = useHasTabRail();
  const barStyle = isRail
    ? [styles.rail, { paddingTop: insets.top + space.sm, paddingBottom: insets.bottom, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }];
  return (
    <View role="tablist" style={barStyle}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={index === state.index}
          isInRail={isRail}
          onPress={() => {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (index !== state.index && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  isInRail: boolean;
  onPress: () => void;
}

/** The longest label then fills a fifth of a small phone's width. */
const MAX_LABEL_FONT_SCALE = 1.1;

const useNoBadge = (): TabBadge => ({ count: 0, color: 'accent' });

function TabButton({ name, isSelected, isInRail, onPress }: TabButtonProps) {
  const t = useTexts(shellTexts);
  const styles = useStyles();
  // `name` is constant for a mounted button, so the hook order is stable.
  const useBadge = tabScreens[name]?.useBadge ?? useNoBadge;
  const badge = useBadge();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badge.count > 0 ? `${t(name)}, ${badge.count}` : t(name)}
      onPress={onPress}
      style={[styles.button, isInRail ? styles.railButton : styles.barButton]}
    >
      <View style={[styles.indicator, isSelected && styles.selected]}>
        <Icon name={tabIcons[name]} color={color} size={22} />
        <View style={styles.badge}>{badge.count > 0 && <CountBadge {...badge} />}</View>
      </View>
      <Text
        variant="caption"
        strong={isSelected}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {t(name)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.canvas },
  rail: { gap: space.xs, borderRightWidth: 1, borderRightColor: colors.rule, backgroundColor: colors.canvas },
  button: { alignItems: 'center', gap: 2, paddingVertical: 6, outlineOffset: -2 },
  barButton: { flex: 1 },
  railButton: { width: 88, flexBasis: 64, flexShrink: 1, justifyContent: 'center', paddingVertical: 0 },
  indicator: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.canvas,
  },
  selected: { backgroundColor: colors.accentSoft },
  badge: { position: 'absolute', top: -3, left: 31 },
}));
