import { Platform } from 'react-native';

import { buildPickup, PLACES } from '../../support/places';
import { buildJourney, getOperatorTime, pressButton } from '../../support/screens';
import { launchOnOffer } from '../offers/offer-fixtures';

function buildExpectedUrl(origin, destination) {
  return Platform.select({
    ios: `https://maps.apple.com/?saddr=${origin}&daddr=${destination}&dirflg=d`,
    android: `https://www.google.com/maps/dir/?api=1&origin=${origin}&destination=${destination}&travelmode=driving`,
  });
}

test('"View route" opens the journey from its pickup to its destination', async () => {
  const { phone } = await launchOnOffer();

  await pressButton('View route');

  expect(phone.linking.openUrl).toHaveBeenCalledWith(buildExpectedUrl('51.510400,-0.120800', '51.472300,-0.488700'));
});

test('"Check route" opens a gap, with an address that has no coordinates as text', async () => {
  const fields = {
    pickup_time: getOperatorTime(0, '14:00'),
    ...buildPickup({ ...PLACES.unmapped, address: 'Fox & Hounds #2' }),
  };
  const { phone } = await launchOnOffer({ journeys: [buildJourney()], fields });

  await pressButton(/Check route/);

  expect(phone.linking.openUrl).toHaveBeenCalledWith(
    buildExpectedUrl('51.472300,-0.488700', 'Fox%20%26%20Hounds%20%232'),
  );
});
