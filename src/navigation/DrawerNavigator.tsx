import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isAccessAllowed, type AccessContext } from './access';
import { DrawerContent } from './DrawerContent';
import { DRAWER_ITEMS } from './drawerItems';
import type { DrawerParamList } from './routes';

const Drawer = createDrawerNavigator<DrawerParamList>();

function renderDrawerContent(props: DrawerContentComponentProps) {
  return <DrawerContent {...props} />;
}

export function DrawerNavigator({ access }: { access: AccessContext }) {
  const { t } = useTranslation();
  const items = DRAWER_ITEMS.filter((item) => isAccessAllowed(item, access));
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayAccessibilityLabel: t('common.close'),
      }}
    >
      {items.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({ drawer: { width: 280, overflow: 'hidden' } });
