import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { CollectionHomesScreen } from '../screens/search/CollectionHomesScreen';
import { CollectionsScreen } from '../screens/search/CollectionsScreen';
import { HomeScreen } from '../screens/search/HomeScreen';
import { ResultsScreen } from '../screens/search/ResultsScreen';
import type { HomeStackParamList } from '../types/navigation';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<HomeStackParamList>();

export function HomeStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Collections" component={CollectionsScreen} />
      <Stack.Screen name="CollectionHomes" component={CollectionHomesScreen} />
    </Stack.Navigator>
  );
}
