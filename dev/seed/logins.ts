export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export const TEST_LOGINS = {
  driver: {
    email: 'driver@example.com',
    displayName: 'Daniel Mensah',
    description: 'driver with offers, assigned journeys and earnings',
  },
  driver2: {
    email: 'driver2@example.com',
    displayName: 'Sofia Marchetti',
    description: 'driver on a trip, with conflicts and notices',
  },
  driver3: {
    email: 'driver3@example.com',
    displayName: 'Tomasz Kowalczyk',
    description: 'driver whose journeys have the longest text',
  },
  driver4: { email: 'driver4@example.com', displayName: 'Imran Qureshi', description: 'new driver, with no work yet' },
  owner: { email: 'owner@example.com', displayName: 'Eleanor Hart', description: 'owner, with Dispatch' },
  unauthorised: {
    email: 'unauthorised@example.com',
    displayName: 'Martin Doyle',
    description: 'driver whose access was removed',
  },
} satisfies Record<string, TestLogin>;
