/** The stages of a trip, in the order in which a driver passes through them. */
export const STAGES = ['assigned', 'en_route_pickup', 'arrived_pickup', 'on_board', 'completed'] as const;
export type Stage = (typeof STAGES)[number];

export const JOURNEY_STATUSES = ['draft', 'offered', ...STAGES, 'cancelled'] as const;
export type JourneyStatus = (typeof JOURNEY_STATUSES)[number];

type StatusList = readonly JourneyStatus[];

export const UNASSIGNED_STATUSES: StatusList = ['draft', 'offered'];

/** A trip is running: location is shared and the passenger can be contacted. */
export const ACTIVE_STATUSES: StatusList = ['en_route_pickup', 'arrived_pickup', 'on_board'];

/** The journey occupies its driver's schedule. */
export const SCHEDULED_STATUSES: StatusList = ['assigned', ...ACTIVE_STATUSES];

export const OPEN_STATUSES: StatusList = [...UNASSIGNED_STATUSES, ...SCHEDULED_STATUSES];

export const CLOSED_STATUSES: StatusList = ['completed', 'cancelled'];

const ALLOWED_STATUSES = {
  delete: ['draft'],
  offer: UNASSIGNED_STATUSES,
  assign: UNASSIGNED_STATUSES,
  reassign: ['assigned', 'en_route_pickup', 'arrived_pickup'],
  update: OPEN_STATUSES,
  cancel: OPEN_STATUSES,
  contact_passenger: ACTIVE_STATUSES,
} satisfies Record<string, StatusList>;

export type JourneyAction = keyof typeof ALLOWED_STATUSES;

export function isActionAllowed(action: JourneyAction, status: JourneyStatus): boolean {
  const allowedStatuses: StatusList = ALLOWED_STATUSES[action];
  return allowedStatuses.includes(status);
}

export function isActiveStatus(status: JourneyStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isScheduledStatus(status: JourneyStatus): boolean {
  return SCHEDULED_STATUSES.includes(status);
}

export const REASSIGN_CONFIRMATION = 'REASSIGN';

/** Taking a running trip from its driver requires the typed `REASSIGN_CONFIRMATION`, in any letter case. */
export function isReassignmentConfirmed(status: JourneyStatus, confirmation: string | null | undefined): boolean {
  return !isActiveStatus(status) || confirmation?.trim().toUpperCase() === REASSIGN_CONFIRMATION;
}
