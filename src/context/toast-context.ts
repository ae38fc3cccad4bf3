import { createRequiredContext } from './create-required-context';

/** What a toast can be about. The id is the journey's. */
export type ToastSubject = `${'offer' | 'answer' | 'notice' | 'thread'}/${string}`;

/** What the focused screen tells the toast host. */
export interface ToastScene {
  /** The height of the tab bar or the footer, without the safe area. */
  setBottomBarHeight(height: number): void;
  visibilityChecks: Set<(subject: ToastSubject) => boolean>;
}

export const [ToastContext, useToastScene] = createRequiredContext<ToastScene>('ToastContext');
