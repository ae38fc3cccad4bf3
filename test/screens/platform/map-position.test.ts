import { Platform } from 'react-native';

import { pressButton } from '../../support/screens';
import { launchOnEditForm } from '../journey-form/form-fixtures';

test("View opens a journey form's map position in the system's map app", async () => {
  const { phone } = await launchOnEditForm({ pickup_lat: 51.4779, pickup_lng: -1e-6 });

  await pressButton('View, pickup');

  expect(phone.linking.openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=51.477900,-0.000001&q=51.477900,-0.000001',
      android: 'geo:0,0?q=51.477900,-0.000001',
    }),
  );
});
