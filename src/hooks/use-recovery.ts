import { useState } from 'react';
import { recoverPack, recoveryCode } from '@/stores/recovery';
import { failureOf, type FailureKind } from '@/types/failure';
import { useRemote, type Remote } from './use-remote';

type RecoveryProblem =
  'empty' | 'invalid' | 'nothingToMove' | 'tooOften' | 'unavailable' | 'offline' | 'failed';

const PROBLEMS: Partial<Record<FailureKind, RecoveryProblem>> = {
  invalidRecoveryCode: 'invalid',
  invalidRequest: 'invalid',
  tooLarge: 'invalid',
  rateLimited: 'tooOften',
  unavailable: 'unavailable',
  offline: 'offline',
};

export function useRecoveryCode(): Remote<string> {
  return useRemote(recoveryCode);
}

interface Recovery {
  busy: boolean;
  problem: RecoveryProblem | null;
  submit: (code: string) => Promise<void>;
  clearProblem: () => void;
}

export function useRecovery(onMoved: (credits: number) => void): Recovery {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<RecoveryProblem | null>(null);

  async function submit(code: string): Promise<void> {
    if (busy) return;
    if (code.trim() === '') return setProblem('empty');
    setBusy(true);
    setProblem(null);
    try {
      const moved = await recoverPack(code);
      if (moved > 0) onMoved(moved);
      else setProblem('nothingToMove');
    } catch (error) {
      setProblem(PROBLEMS[failureOf(error).kind] ?? 'failed');
    } finally {
      setBusy(false);
    }
  }

  return { busy, problem, submit, clearProblem: () => setProblem(null) };
}
