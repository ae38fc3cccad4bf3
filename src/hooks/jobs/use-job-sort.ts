import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import type { JobSortField } from '@/utils/job-sorting';

/** The order of the job lists, which is stored on the phone. */
export function useJobSort(): [JobSortField, (sortField: JobSortField) => void] {
  const { jobSortStore } = useRuntime();
  return [useStore(jobSortStore), (sortField) => void jobSortStore.updateState(() => sortField).catch(console.error)];
}
