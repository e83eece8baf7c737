import { create } from 'zustand';

const MAX_READ_ID_COUNT = 2000;

interface ReadingState {
  readNewsIds: string[];
  /** `publishedAt`, in epoch milliseconds, of the newest item that the feed has shown. */
  newestSeenAt: number | null;
}

export const useReadingStore = create<ReadingState>(() => ({
  readNewsIds: [],
  newestSeenAt: null,
}));

export function useIsRead(newsId: string): boolean {
  return useReadingStore((state) => state.readNewsIds.includes(newsId));
}

export function markAsRead(newsId: string): void {
  const { readNewsIds } = useReadingStore.getState();
  if (readNewsIds.includes(newsId)) return;
  useReadingStore.setState({ readNewsIds: [newsId, ...readNewsIds].slice(0, MAX_READ_ID_COUNT) });
}

export function markAsSeen(publishedAt: number): void {
  const { newestSeenAt } = useReadingStore.getState();
  if (publishedAt > (newestSeenAt ?? 0)) useReadingStore.setState({ newestSeenAt: publishedAt });
}
