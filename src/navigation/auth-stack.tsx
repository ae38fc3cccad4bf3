import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeScreen } from '@/screens/auth/code-screen';
import { EmailScreen } from '@/screens/auth/email-screen';

import type { AuthStackParams } from './routes';
import { useStackOptions } from '@/hooks/use-stack-options';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
