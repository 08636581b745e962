import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import * as z from 'zod';
import { useProfile } from '@/api';
import { keptFor } from '@/device/kept';
import { speech } from '@/device/speech';
import type { SpeechPlace } from '@/device/types';
import { dictate, type Dictating, type Ending } from './dictate';

export type DictationState =
  | { step: 'idle'; ending?: Ending }
  | { step: 'starting' }
  | { step: 'asking' | 'listening'; place: SpeechPlace };

export interface DictatedField {
  read(): string;
  write(text: string): void;
  /** While the text is being sent, nothing is added to it. */
  busy: boolean;
}

interface Dictation {
  state: DictationState;
  toggle(): void;
  /** Her answer, where her voice may leave the device. */
  answer(agreed: boolean): void;
}

export function useDictation({ read, write, busy }: DictatedField): Dictation {
  const agreement = keptFor(useProfile().id, 'dictation-service', z.boolean());
  const [state, setState] = useState<DictationState>({ step: 'idle' });
  const dictating = useRef<Dictating>(null);
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = !busy;
    const watcher = AppState.addEventListener(
      'change',
      (now) => now === 'background' && dictating.current?.stop(),
    );
    return () => {
      isOpen.current = false;
      watcher?.remove();
      dictating.current?.abort();
    };
  }, [busy]);

  const onEnd = (ending: Ending): void => setState({ step: 'idle', ending });

  async function start(agreed: boolean): Promise<void> {
    setState({ step: 'starting' });
    const place = await speech.place();
    if (place !== 'device' && !agreed) return setState({ step: 'asking', place });
    if (!(await speech.askPermission())) return onEnd('denied');
    if (!isOpen.current) return onEnd('stopped');
    setState({ step: 'listening', place });
    dictating.current = dictate(place, { read, write, onEnd });
  }
  const begin = (agreed: boolean): void => void start(agreed).catch(() => onEnd('failed'));

  return {
    state,
    toggle() {
      if (state.step === 'idle') begin(agreement.read() ?? false);
      else if (state.step === 'listening') dictating.current?.stop();
    },
    answer(agreed) {
      if (!agreed) return onEnd('stopped');
      agreement.write(true);
      begin(true);
    },
  };
}
