import type { DreamToInterpret, Interpreter } from '@ruya/interpreter';
import { dreamTask, type DreamTask } from './dream-task';

/** A short dream, one typed without diacritics, and a longer one. */
const SAMPLES: DreamToInterpret[] = [
  { sign: 'cancer', text: 'Bahçede beyaz bir kedi vardı. Kucağıma aldım, hemen uyudu.' },
  { sign: 'aries', text: 'sinava gec kalmistim, okulun merdivenleri bitmiyordu, kalemimi de bulamadim' },
  {
    sign: 'pisces',
    text: 'Ablamla eski bir köprüden geçiyorduk. Altımızdaki nehir yükselmeye başladı, ben korkup geri dönmek istedim ama ablam elimi bırakmadı. Karşıya vardığımızda ayakkabılarımın olmadığını fark ettim, yine de içim çok rahattı.',
  },
];

export function tasksOf(interpreter: Interpreter, dreams: DreamToInterpret[]): DreamTask[] {
  return dreams.flatMap((dream) => {
    const composed = interpreter.interpret(dream);
    return composed.status === 'ready' ? [dreamTask(interpreter, dream, composed.interpretation)] : [];
  });
}

/** What a model is tried on before it takes over. */
export const sampleTasks = (interpreter: Interpreter): DreamTask[] => tasksOf(interpreter, SAMPLES);
