import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useProfile } from '@/hooks/use-account';
import { AssignJourneyScreen } from '@/screens/dispatch/assign-journey-screen';
import { DispatchJourneyScreen } from '@/screens/dispatch/dispatch-journey-screen';
import { DriverScreen } from '@/screens/dispatch/driver-screen';
import { DriversScreen } from '@/screens/dispatch/drivers-screen';
import { EditJourneyScreen } from '@/screens/dispatch/edit-journey-screen';
import { LiveMapScreen } from '@/screens/dispatch/live-map-screen';
import { NewDriverScreen } from '@/screens/dispatch/new-driver-screen';
import { NewJourneyScreen } from '@/screens/dispatch/new-journey-screen';
import { OfferJourneyScreen } from '@/screens/dispatch/offer-journey-screen';
import { EarningScreen } from '@/screens/earnings/earning-screen';
import { ChangesScreen } from '@/screens/jobs/changes-screen';
import { OfferScreen } from '@/screens/jobs/offer-screen';
import { DeclarationScreen } from '@/screens/trip/declaration-screen';
import { JourneyScreen } from '@/screens/trip/journey-screen';
import { MessagesScreen } from '@/screens/trip/messages-screen';
import { NameSignScreen } from '@/screens/trip/name-sign-screen';

import { MainTabs } from './main-tabs';
import type { RootStackParams } from './routes';
import { useStackOptions } from '@/hooks/use-stack-options';

const Stack = createNativeStackNavigator<RootStackParams>();

/** `getId` makes another offer or journey open on a new screen, so an open screen never swaps its content. */
export function RootStack() {
  const isOwner = useProfile().role === 'owner';

  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Offer" component={OfferScreen} getId={({ params }) => params.offerId} />
      <Stack.Screen name="Journey" component={JourneyScreen} getId={({ params }) => params.journeyId} />
      <Stack.Screen name="Changes" component={ChangesScreen} />
      <Stack.Screen name="NameSign" component={NameSignScreen} />
      <Stack.Screen name="Declaration" component={DeclarationScreen} getId={({ params }) => params.journeyId} />
      <Stack.Screen name="Messages" component={MessagesScreen} getId={({ params }) => params.journeyId} />
      <Stack.Screen name="Earning" component={EarningScreen} />
      {isOwner && (
        <Stack.Group>
          <Stack.Screen
            name="DispatchJourney"
            component={DispatchJourneyScreen}
            getId={({ params }) => params.journeyId}
          />
          <Stack.Screen name="NewJourney" component={NewJourneyScreen} />
          <Stack.Screen name="EditJourney" component={EditJourneyScreen} />
          <Stack.Screen name="OfferJourney" component={OfferJourneyScreen} />
          <Stack.Screen name="AssignJourney" component={AssignJourneyScreen} />
          <Stack.Screen name="LiveMap" component={LiveMapScreen} />
          <Stack.Screen name="Drivers" component={DriversScreen} />
          <Stack.Screen name="Driver" component={DriverScreen} />
          <Stack.Screen name="NewDriver" component={NewDriverScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
