import { checkSchedule, type Schedule } from '@anteroom/contract';
import { useRef } from 'react';
import { useNow } from '../../../hooks/time';

/** `checkSchedule`, which keeps its last answer: a year of dates is too much to work out at each keystroke. */
export function useScheduleCheck(guests: number) {
  const now = useNow();
  const last = useRef<{
    question: string;
    answer: ReturnType<typeof checkSchedule>;
  }>(undefined);

  return (schedule: Schedule, timezone: string) => {
    const question = JSON.stringify([schedule, timezone, now, guests]);
    if (last.current?.question !== question) {
      const answer = checkSchedule(schedule, timezone, now, guests);
      last.current = { question, answer };
    }
    return last.current.answer;
  };
}
