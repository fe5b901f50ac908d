import type { ReactNode } from 'react';
import { usePatterns } from '@/hooks/timeline/useTimeline';
import { useTimelineWords } from '@/hooks/timeline/useTimelineWords';
import { Banner } from '../Banner';

export function Patterns(): ReactNode {
  const { data: patterns = [] } = usePatterns();
  const words = useTimelineWords();
  return patterns.map((pattern) => {
    const sentence = words.pattern(pattern);
    const icon = pattern.kind === 'decline' ? 'trending-down' : 'event-repeat';
    return <Banner key={sentence} tone="warn" icon={icon} message={sentence} />;
  });
}
