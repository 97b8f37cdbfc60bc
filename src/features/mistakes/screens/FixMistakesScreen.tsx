import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { RoundFlow } from '../components/RoundFlow';
import type { RoundFilter } from '../types';

export function FixMistakesScreen({ route }: ScreenProps<'FixMistakes'>): ReactElement {
  const [roundIndex, setRoundIndex] = useState(0);
  const [filter, setFilter] = useState<RoundFilter>({ ...route.params, offset: 0 });

  function startNextRound(offset: number): void {
    setRoundIndex(roundIndex + 1);
    setFilter({ scanId: filter.scanId, offset });
  }

  return <RoundFlow key={roundIndex} filter={filter} onNextRound={startNextRound} />;
}
