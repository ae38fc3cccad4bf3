import type { Profile } from '@landau/domain';

export function buildNewProfile(identity: Pick<Profile, 'role' | 'email' | 'display_name'>): Omit<Profile, 'id'> {
  return {
    ...identity,
    authorised: true,
    notify_offers: true,
    reminder_minutes: 30,
    appearance: 'auto',
    push_token: null,
    push_platform: null,
  };
}
