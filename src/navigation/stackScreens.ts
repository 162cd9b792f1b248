import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccessRule } from './access';
import type { MemberStackParamList, StackScreenProps } from './routes';

type StackScreen = {
  [Name in keyof MemberStackParamList]: AccessRule & {
    name: Name;
    component: ComponentType<StackScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[keyof MemberStackParamList];

/** The screens that open above the drawer. */
export const STACK_SCREENS: readonly StackScreen[] = [];
