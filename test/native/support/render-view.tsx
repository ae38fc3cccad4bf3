import { render } from '@testing-library/react-native';

import { ServicesContext } from '@/context/services-context';
import { ThemeProvider } from '@/context/theme-context';

import { createFakeDevice } from '../../support/fake-platform';

const services = { device: createFakeDevice(), systemUi: { setAppearance() {}, setBackgroundColor() {} } };

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <ThemeProvider appearance="dark">{children}</ThemeProvider>
    </ServicesContext>
  );
}

export function renderView(element) {
  return render(element, { wrapper: Providers });
}
