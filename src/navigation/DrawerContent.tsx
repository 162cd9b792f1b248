import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../adapters';
import { BusinessLogo, Divider, Icon, Row, Text, Touchable } from '../components';
import { useAccount } from '../hooks/useAccount';
import { radius, sizes, spacing, useTheme } from '../theme';
import { DRAWER_ITEMS } from './drawerItems';

export function DrawerContent({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useAdapters();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const { user, member, business } = useAccount();
  const items = DRAWER_ITEMS.filter(({ name }) => state.routeNames.includes(name));
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View aria-hidden={!isOpen} style={[styles.drawer, { paddingBottom: insets.bottom }]}>
      <Gradient colors={colors.headerGradient} style={{ paddingTop: insets.top }}>
        <View style={styles.business}>
          <BusinessLogo uri={business?.logoUrl} />
          <Text variant="title" color="onHeader" numberOfLines={3} style={styles.label}>
            {business?.name}
          </Text>
        </View>
      </Gradient>
      <ScrollView contentContainerStyle={styles.items}>
        {items.map(({ name, icon, labelKey }) => {
          const isActive = name === activeRouteName;
          return (
            <Touchable
              key={name}
              accessibilityState={{ selected: isActive }}
              onPress={() => {
                navigation.navigate(name);
                navigation.closeDrawer();
              }}
              style={[styles.item, isActive && { backgroundColor: colors.brandTint }]}
            >
              <Icon icon={icon} color={isActive ? 'brand' : 'textSecondary'} size={20} />
              <Text variant="row" color={isActive ? 'brand' : 'text'} style={styles.label}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <Divider />
      {user && member && (
        <Row
          icon={UserRound}
          tone="neutral"
          label={member.displayName}
          hint={t(`common.roles.${member.role}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  business: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  items: { gap: 2, padding: spacing.md },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
