import type { Earning, Journey } from '@landau/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParams = {
  Email: undefined;
  Code: { email: string; isRateLimited: boolean; resendTimeMs: number };
};

export type JobsTabParams = {
  Offers: undefined;
  Assigned: { journeyId?: string } | undefined;
  Completed: undefined;
};

export type MainTabParams = {
  Jobs: NavigatorScreenParams<JobsTabParams> | undefined;
  Earnings: undefined;
  Dispatch: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<MainTabParams> | undefined;
  Offer: { offerId: string };
  Journey: { journeyId: string; shouldRequestBackground?: boolean };
  Changes: undefined;
  NameSign: { journeyId: string };
  Declaration: { journeyId: string };
  Messages: { journeyId: string };
  /** Takes the list's copy, so that the breakdown also opens offline. */
  Earning: { earning: Earning };
  /** `failureText` says why the owner's last action on this journey failed, and `resultText` what an offer did. */
  DispatchJourney: { journeyId: string; failureText?: string; resultText?: string };
  NewJourney: undefined;
  EditJourney: { journeyId: string };
  /** These two take the journey as the owner saw it, so that a later change refuses the action. */
  OfferJourney: { journey: Journey };
  AssignJourney: { journey: Journey };
  LiveMap: undefined;
  Drivers: undefined;
  Driver: { driverId: string };
  NewDriver: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<AuthStackParams, Name>;
export type JobsScreenProps<Name extends keyof JobsTabParams> = BottomTabScreenProps<JobsTabParams, Name>;
export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends RootStackParams {}
  }
}

/** Closes every screen above the tabs, and shows one of the lists of Jobs. Assigned opens at `journeyId`. */
export function openJobsList(
  navigation: Pick<NavigationProp<RootStackParams>, 'navigate'>,
  listName: keyof JobsTabParams,
  journeyId?: string,
): void {
  const params = listName === 'Assigned' ? { screen: listName, params: { journeyId } } : { screen: listName };
  navigation.navigate('Tabs', { screen: 'Jobs', params }, { pop: true });
}
