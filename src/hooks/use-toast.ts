import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useRuntime } from '@/context/runtime-context';
import { useToastScene, type ToastSubject } from '@/context/toast-context';
import { announceToast, showToast, type ToastContent } from '@/utils/toast';

/** The time that a screen takes to show a new row, or to scroll to one. */
const LAYOUT_DELAY_MS = 400;

/** Returns the `onLayout` of a tab bar or footer. While its screen is focused, toasts sit above it. */
export function useToastAnchor(): (event: LayoutChangeEvent) => void {
  const { setBottomBarHeight } = useToastScene();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setBottomBarHeight(height);
    return () => setBottomBarHeight(0);
  }, [isFocused, height, setBottomBarHeight]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}

/** While the screen is focused, a subject for which `isInView` is true gets no toast. */
export function useSubjectsInView(isInView: (subject: ToastSubject) => boolean): void {
  const { visibilityChecks } = useToastScene();
  const isFocused = useIsFocused();
  const isInFocusedView = useEffectEvent((subject: ToastSubject) => isFocused && isInView(subject));

  useEffect(() => {
    const check = (subject: ToastSubject) => isInFocusedView(subject);
    visibilityChecks.add(check);
    return () => void visibilityChecks.delete(check);
  }, [visibilityChecks]);
}

/** Returns a function that shows a toast, or only announces it when all its `subjects` are already in view. */
export function useSubjectToast(): (subjects: ToastSubject[], content: ToastContent) => void {
  const { visibilityChecks } = useToastScene();
  const { signal } = useRuntime();
  const isInView = (subject: ToastSubject) => [...visibilityChecks].some((check) => check(subject));

  return (subjects, content) => {
    setTimeout(() => {
      if (signal.aborted) return;
      if (subjects.every(isInView)) announceToast(content);
      else showToast(content);
    }, LAYOUT_DELAY_MS);
  };
}
