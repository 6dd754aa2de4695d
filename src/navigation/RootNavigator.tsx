import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SentimentScreen } from '../screens/markets/SentimentScreen';
import type { RootRouteParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRouteParams>();

/** No screen uses a native modal presentation, which would cover sheets and toasts on iOS. */
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Sentiment" component={SentimentScreen} />
    </Stack.Navigator>
  );
}
