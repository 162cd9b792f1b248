import { createDrawerNavigator } from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';

import { isAccessAllowed, type AccessContext } from './access';
import { DrawerContent } from './DrawerContent';
import { DRAWER_ITEMS } from './drawerItems';
import type { DrawerParamList } from './routes';

const Drawer = createDrawerNavigator<DrawerParamList>();

export function DrawerNavigator({ access }: { access: AccessContext }) {
  const items = DRAWER_ITEMS.filter((item) => isAccessAllowed(item, access));
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} items={items} />}
      screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: styles.drawer }}
    >
      {items.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({ drawer: { width: 280, overflow: 'hidden' } });
