import { type ReactElement, useState } from 'react';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Screen } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';

import { CorrectionForm } from './CorrectionForm';
import { RoundSummary } from './RoundSummary';
import { useCorrectionRound } from '../hooks/useMistakeQueries';
import { getRoundOutcome } from '../roundOutcome';
import type { RoundFilter } from '../types';

interface RoundFlowProps {
  filter: RoundFilter;
  onNextRound: (offset: number) => void;
}

/** One round: its mistakes one at a time, then its summary. */
export function RoundFlow({ filter, onNextRound }: RoundFlowProps): ReactElement {
  const { round, roundQuery } = useCorrectionRound(useActiveChild().id, filter);
  const [index, setIndex] = useState(0);
  const [correctedCount, setCorrectedCount] = useState(0);

  function showNextMistake(isCorrected: boolean): void {
    setIndex(index + 1);
    setCorrectedCount(isCorrected ? correctedCount + 1 : correctedCount);
  }

  if (!round) {
    return (
      <Screen header={<ScreenHeader leftAction="close" />}>
        <QueryFallback query={roundQuery} skeletonHeights={[260, 56]} />
      </Screen>
    );
  }
  const mistake = round.mistakes[index];
  if (!mistake) {
    const outcome = getRoundOutcome(round, filter, correctedCount);
    return <RoundSummary outcome={outcome} onContinue={() => onNextRound(outcome.nextOffset)} />;
  }
  return (
    <CorrectionForm
      key={mistake.id}
      mistake={mistake}
      index={index}
      total={round.mistakes.length}
      onNext={showNextMistake}
    />
  );
}
