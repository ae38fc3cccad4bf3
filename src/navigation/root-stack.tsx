import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { EarningScreen } from '@/screens/earnings/earning-screen';
import { OfferScreen } from '@/screens/jobs/offer-screen';
import { DeclarationScreen } from '@/screens/trip/declaration-screen';
import { JourneyScreen } from '@/screens/trip/journey-screen';
import { MessagesScreen } from '@/screens/trip/messages-screen';

import { MainTabs } from './main-tabs';
import type { RootStackParams } from './routes';
import { useStackOptions } from './use-stack-options';

const Stack = createNativeStackNavigator<RootStackParams>();

/** `getId` makes another offer or journey open on a new screen, so an open screen never swaps its content. */
export function RootStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Offer" component={OfferScreen} getId={({ params }) => params.offerId} />
      <Stack.Screen name="Journey" component={JourneyScreen} getId={({ params }) => params.journeyId} />
      <Stack.Screen name="Declaration" component={DeclarationScreen} getId={({ params }) => params.journeyId} />
      <Stack.Screen name="Messages" component={MessagesScreen} getId={({ params }) => params.journeyId} />
      <Stack.Screen name="Earning" component={EarningScreen} />
    </Stack.Navigator>
  );
}
